import { hasFilteredWord } from '@/server/community/wordFilter';

test.each([
  'My finger prick said 455',
  'Vaginal thrush and a low sex drive',
  'Pain in the penis, and retrograde ejaculation',
  'The dietitian is titrating it after my pancreatitis',
  'Acanthosis nigricans on my neck',
  'Becton Dickinson needles',
  'ABO blood group',
  'Fage yogurt, cumin, shiitake, cockles and rapeseed oil',
])('“%s” passes', (text) => {
  expect(hasFilteredWord(text)).toBe(false);
});

test.each(['fuck off', 'you B1TCH', 'fuuuuck', 'what a retard'])('“%s” is caught', (text) => {
  expect(hasFilteredWord(text)).toBe(true);
});
