import type { ProgramDraft } from '@/core/programs/program';
import { schedule } from '@/server/programs/starters/schedule';

export const bloodSugarBasics: ProgramDraft = {
  title: 'Blood sugar basics',
  summary: 'Learn what raises your glucose, and soften it with a short walk after meals.',
  evidence:
    'In adults with type 2 diabetes, walking for 10 minutes after each main meal lowered glucose after meals more than one 30-minute walk a day (Reynolds et al., Diabetologia, 2016).',
  conditions: ['type1', 'type2', 'prediabetes'],
  goals: ['bloodSugar'],
  premium: false,
  ...schedule([
    {
      habit: ['activity', 'Walk for 10 minutes after your largest meal'],
      days: [
        ['learn', 'If you ever have lows, pack some fast carbohydrate for your walks'],
        ['meal', 'Log everything you eat today, and change nothing'],
        ['glucose', 'If you have a meter, check before dinner and two hours after'],
        ['meal', 'Find the carbohydrate on three food labels'],
        ['meal', 'Choose water or unsweetened tea with your meals'],
        ['meal', 'Fill half of one plate with vegetables'],
        ['learn', 'Open Trends and find your steadiest day'],
      ],
    },
    {
      habit: ['activity', 'Walk for 10 minutes after each main meal'],
      days: [
        ['meal', 'Add eggs, yogurt, tofu or beans to breakfast'],
        ['meal', 'Try the whole-grain version of a food you eat often'],
        ['glucose', 'Repeat a dinner from last week, and compare how it went'],
        ['activity', 'Stand and move for three minutes in each hour of sitting'],
        ['sleep', 'Go to bed early enough for seven hours of sleep'],
        ['learn', 'Plan an indoor walk for days of bad weather'],
        ['learn', 'Write down one question for your care team'],
      ],
    },
  ]),
};
