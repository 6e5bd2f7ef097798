import type { ProgramDraft } from '@/core/programs/program';
import { schedule } from '@/server/programs/starters/schedule';

export const diabetesPrevention: ProgramDraft = {
  title: 'Diabetes prevention',
  summary:
    'Start the habits that lead, over some months, to 5–7% less weight and a lower risk of type 2 diabetes.',
  evidence:
    'In the Diabetes Prevention Program, aiming for 7% weight loss and 150 active minutes a week cut new cases of type 2 diabetes by 58% (New England Journal of Medicine, 2002). Programs modelled on it aim for 5–7%.',
  conditions: ['prediabetes'],
  goals: [],
  premium: true,
  ...schedule([
    {
      habit: ['meal', 'Log each meal and snack'],
      days: [
        ['vital', 'Log your starting weight'],
        ['learn', 'Work out 5% and 7% of your weight: that is your goal for six months'],
        ['learn', 'Write down why this matters to you'],
        ['meal', 'Weigh or measure one usual portion'],
        ['meal', 'Find the three richest foods in your log'],
        ['activity', 'Take an easy 15-minute walk'],
        ['learn', 'Tell one person about your goal'],
      ],
    },
    {
      habit: ['activity', 'Walk briskly for 10 minutes'],
      days: [
        ['vital', 'Log your weight, at the same time of day as last week'],
        ['meal', 'Have a smaller portion of one of your three richest foods'],
        ['meal', 'Measure cooking oil with a spoon'],
        ['meal', 'Bake, steam or grill something that you usually fry'],
        ['meal', 'Swap a sweet drink for water'],
        ['meal', 'Shop from a list'],
        ['learn', 'Pick the easiest swap of the week, and keep it'],
      ],
    },
    {
      habit: ['activity', 'Walk briskly for 15 minutes'],
      days: [
        ['vital', 'Log your weight'],
        ['meal', 'Make one plate half vegetables, a quarter protein and a quarter starch'],
        ['learn', 'Move tempting snacks out of sight, and fruit into it'],
        ['activity', 'Take the stairs, or get off a stop early'],
        ['meal', 'Eat one meal at a table, with no screen'],
        ['activity', 'Do ten minutes of strength exercises'],
        ['meal', 'Plan three dinners for next week'],
      ],
    },
    {
      habit: ['activity', 'Walk briskly for 20 minutes'],
      days: [
        ['vital', 'Log your weight, and look at the line rather than the day'],
        ['meal', 'Read a menu you know, and choose your order ahead'],
        ['learn', 'Notice one time when you eat without hunger, and what led to it'],
        ['learn', 'When stress rises, breathe slowly for five minutes'],
        ['sleep', 'Allow yourself seven hours of sleep or more'],
        ['activity', 'Make one social plan an active one'],
        ['learn', 'Decide what you will do at the next meal after a slip'],
      ],
    },
    {
      habit: ['activity', 'Be active for 22 minutes, which makes 150 a week'],
      days: [
        ['vital', 'Log your weight'],
        ['activity', 'Do fifteen minutes of strength exercises'],
        ['meal', 'Save three meals that suit your goal'],
        ['learn', 'List three things that have improved, apart from weight'],
        ['learn', 'Ask your care team when to check your HbA1c again'],
        ['learn', 'Plan for your next holiday or busy spell'],
        ['learn', 'Choose a weekly weigh-in day for the months ahead'],
      ],
    },
  ]),
};
