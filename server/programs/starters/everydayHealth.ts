import type { ProgramDraft } from '@/core/programs/program';
import { schedule } from '@/server/programs/starters/schedule';

export const everydayHealth: ProgramDraft = {
  title: 'Everyday health',
  summary: 'Build up to 150 active minutes a week, with better food and sleep along the way.',
  evidence:
    'The World Health Organization’s 2020 guidelines advise adults to be moderately active for at least 150 minutes a week, and to strengthen their muscles on two days.',
  conditions: ['type1', 'type2', 'prediabetes', 'pcos', 'weight', 'none'],
  goals: ['generalHealth'],
  premium: false,
  ...schedule([
    {
      habit: ['activity', 'Move for 10 minutes, at a pace at which you can still talk'],
      days: [
        ['learn', 'Pick the time of day when moving is easiest for you'],
        ['meal', 'Eat one more vegetable than usual'],
        ['sleep', 'Log last night’s sleep'],
        ['activity', 'Stand up from a chair ten times, slowly'],
        ['meal', 'Keep a glass of water in sight all day'],
        ['activity', 'Do one errand on foot'],
        ['learn', 'Look up this week’s active minutes in Trends'],
      ],
    },
    {
      habit: ['activity', 'Move briskly for 15 minutes'],
      days: [
        ['activity', 'Do two rounds of ten push-ups against a wall'],
        ['meal', 'Have fruit or plain yogurt as your snack'],
        ['sleep', 'Put screens away half an hour before bed'],
        ['activity', 'Do two rounds of chair stands and heel raises'],
        ['meal', 'Cook a meal with beans or lentils'],
        ['activity', 'Ask someone to join today’s walk'],
        ['learn', 'Name what got in the way this week, and one way around it'],
      ],
    },
    {
      habit: ['activity', 'Move briskly for 22 minutes, which makes 150 a week'],
      days: [
        ['activity', 'Do three rounds of wall push-ups and chair stands'],
        ['sleep', 'Get up at the same time as yesterday'],
        ['meal', 'Season one meal with herbs or lemon in place of salt'],
        ['activity', 'Carry, lift or climb something for ten minutes'],
        ['meal', 'Eat five portions of vegetables and fruit'],
        ['activity', 'Try a way of moving that is new to you'],
        ['learn', 'Put next week’s active time in your calendar'],
      ],
    },
  ]),
};
