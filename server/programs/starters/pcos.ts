import type { ProgramDraft } from '@/core/programs/program';
import { schedule } from '@/server/programs/starters/schedule';

export const pcos: ProgramDraft = {
  title: 'Living well with PCOS',
  summary:
    'Food, movement, sleep and mood, looked after in ways that help whether or not your weight changes.',
  evidence:
    'The 2023 international evidence-based guideline for PCOS recommends a healthy lifestyle for everyone with PCOS, finds no one diet better than another, and asks for attention to mood and sleep.',
  conditions: ['pcos'],
  goals: ['hormonalBalance'],
  premium: true,
  ...schedule([
    {
      habit: ['meal', 'Eat regular meals, and log them'],
      days: [
        ['learn', 'Write down the two symptoms that bother you most'],
        ['learn', 'Note the dates of your last periods, as best you can'],
        ['meal', 'Add protein to breakfast'],
        ['meal', 'Swap one refined grain for a whole one'],
        ['meal', 'Eat vegetables of three colours'],
        ['meal', 'Cook a family favourite with extra beans or vegetables'],
        ['learn', 'Notice which meals kept you full the longest'],
      ],
    },
    {
      habit: ['activity', 'Move for 15 minutes, in a way that you like'],
      days: [
        ['activity', 'Do two rounds of squats, bridges and wall push-ups'],
        ['activity', 'Break up each hour of sitting'],
        ['learn', 'Notice your mood before and after moving'],
        ['activity', 'Repeat this week’s strength rounds'],
        ['activity', 'Walk for ten minutes after dinner'],
        ['activity', 'Dance, swim or cycle, just for fun'],
        ['learn', 'Set one goal that has nothing to do with weight'],
      ],
    },
    {
      habit: ['sleep', 'Keep the same bedtime, and log your sleep'],
      days: [
        ['activity', 'Get outside in the morning light'],
        ['sleep', 'Have your last caffeine before mid-afternoon'],
        ['learn', 'If you snore and wake unrefreshed, make a note to tell your doctor'],
        [
          'learn',
          'Low mood and anxiety are common with PCOS. If you feel them, tell your care team',
        ],
        ['learn', 'Unfollow one account that makes you feel worse about your body'],
        ['activity', 'Stretch gently for ten minutes before bed'],
        ['learn', 'Talk with someone who understands, or visit a circle'],
      ],
    },
    {
      habit: ['activity', 'Be active for 22 minutes, which makes 150 a week'],
      days: [
        ['vital', 'Log your blood pressure, or plan to have it measured'],
        ['activity', 'Do three rounds of your strength exercises'],
        ['learn', 'Find out when your glucose and cholesterol were last checked'],
        ['meal', 'Save three meals that you would happily eat every week'],
        ['activity', 'Repeat this week’s strength rounds'],
        ['learn', 'Look again at the two symptoms from your first day'],
        ['learn', 'Write three questions for your next appointment'],
      ],
    },
  ]),
};
