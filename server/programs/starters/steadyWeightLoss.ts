import type { ProgramDraft } from '@/core/programs/program';
import { schedule } from '@/server/programs/starters/schedule';

export const steadyWeightLoss: ProgramDraft = {
  title: 'Steady weight loss',
  summary:
    'Regular meals, filling food and daily movement, at a pace that you can keep. It is not for pregnancy or for anyone with an eating disorder.',
  evidence:
    'The 2013 AHA/ACC/TOS guideline advises eating somewhat less, moving more and tracking both. It finds that keeping off 3–5% of body weight already improves glucose and triglycerides.',
  conditions: ['weight', 'type2'],
  goals: ['weightLoss'],
  premium: true,
  ...schedule([
    {
      habit: ['meal', 'Log each meal, without judging it'],
      days: [
        ['vital', 'Log your starting weight'],
        ['learn', 'If you have diabetes, tell your care team that you are changing how you eat'],
        ['meal', 'Eat at regular times today'],
        ['activity', 'Find your usual number of daily steps'],
        ['meal', 'Log your drinks too'],
        ['learn', 'Rate your hunger from 1 to 10 before each meal'],
        ['learn', 'Read your week’s log, and choose one thing to change'],
      ],
    },
    {
      habit: ['meal', 'Fill half your plate with vegetables at one meal'],
      days: [
        ['vital', 'Log your weight'],
        ['meal', 'Include some protein at breakfast'],
        ['meal', 'Start dinner with soup or salad'],
        ['meal', 'Put your snack in a bowl, and the packet away'],
        ['meal', 'Take twenty minutes over one meal'],
        ['meal', 'Choose whole fruit over juice'],
        ['meal', 'Cook a double batch, for a busy day'],
      ],
    },
    {
      habit: ['activity', 'Walk 1,500 steps more than your usual'],
      days: [
        ['vital', 'Log your weight. Small rises are mostly water'],
        ['activity', 'Do ten minutes of strength exercises'],
        ['sleep', 'Go to bed half an hour earlier'],
        ['activity', 'Take a phone call on your feet'],
        ['activity', 'Repeat this week’s strength exercises'],
        ['activity', 'Spend half an hour outdoors'],
        ['learn', 'Reward your week with something other than food'],
      ],
    },
    {
      habit: ['activity', 'Be active for 25 minutes'],
      days: [
        ['vital', 'Log your weight, and open the 30-day chart'],
        ['meal', 'Plan a favourite food into your day, and enjoy it'],
        ['learn', 'When a craving comes, wait ten minutes, then decide'],
        ['meal', 'Pack tomorrow’s lunch'],
        ['learn', 'Speak to yourself about a slip as you would to a friend'],
        ['meal', 'Stock up for two quick, filling meals'],
        ['learn', 'Choose the three habits that you will keep'],
      ],
    },
  ]),
};
