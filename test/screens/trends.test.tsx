import { fireEvent, screen, within } from '@testing-library/react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Path, Rect } from 'react-native-svg';
import { frameOf } from '@/components/trends/charts/drawing';
import { SHORT_PLOT_HEIGHT } from '@/components/trends/charts/Plot';
import { glucose, meal, walk, weight } from '@/test/support/entries';
import { eventually, expectToSee, isShown, tap } from '@/test/support/gestures';
import { setUpPhone } from '@/test/support/phone';
import { setUpServer } from '@/test/support/server';
import { daysAgo, memberWith, sensorTrace, testedMeal } from '@/test/support/trends';

const server = setUpServer();
const phone = setUpPhone(server);
const WIDTH = 300;

async function open(path, entries, fields) {
  await phone.openAs(await memberWith(server, entries, fields), path);
}

async function laidOutChart(name) {
  const chart = await screen.findByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  return within(chart);
}

/** Our plotted area, measured from the corner of chart-kit's picture. */
function plotAreaIn(picture) {
  const corner = picture.parent.props.style;
  const { left, right, top, bottom } = frameOf({}, WIDTH, SHORT_PLOT_HEIGHT);
  return {
    left: left - corner.left,
    right: right - corner.left,
    top: top - corner.top,
    bottom: bottom - corner.top,
  };
}

test('finger-sticks show a count in range and averages by context, and no GMI', async () => {
  await open('/trends', [
    glucose(100, { context: 'fasting' }),
    glucose(200, { context: 'post-meal' }),
  ]);

  await expectToSee('1 of 2 readings in range');
  await expectToSee('Fasting');
  expect(isShown('GMI')).toBe(false);
});

test("a chart's range chip brings the longer period that a GMI needs", async () => {
  await open('/trends', sensorTrace({ from: daysAgo(14), hours: 14 * 24 }));

  await tap('Change the period, now 7 days');
  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));

  await expectToSee('6.2%');
});

test('a member without glucose sees their weight and no glucose card', async () => {
  await open('/trends', [weight(81)], { heightCm: 180 });

  await expectToSee('BMI 25.0');
  expect(isShown(/in range/)).toBe(false);
});

test('empty days lead to the latest entry', async () => {
  await open('/trends', [glucose(55, { takenAt: '1961-04-12T06:07:00Z' })]);

  await tap('Go to the latest entry');

  await expectToSee('0 of 1 reading in range');
});

test("Today's reading opens the day view, whose date bar steps back a day", async () => {
  await open(undefined, [glucose(100), glucose(210, { takenAt: daysAgo(1) })]);

  await tap(/Latest glucose/);
  await tap('Previous day');

  await expectToSee('0 of 1 reading in range');
});

test('a touch on the curve reads out the nearest value', async () => {
  const readings = sensorTrace({
    from: '2027-03-10T00:00:00Z',
    hours: 6,
    mgdlAt: (index) => 103 + index,
  });
  await open('/trends/day', readings, { glucoseUnit: 'mmol/L' });
  const chart = await laidOutChart(/Day chart/);

  fireEvent(chart.getByTestId('readout'), 'responderRelease', {
    nativeEvent: { locationX: WIDTH },
  });

  expect(chart.getByTestId('readout')).toHaveTextContent(/7.0 mmol\/L.*5:45 AM/);
});

test("chart-kit's line meets the axes drawn around it", async () => {
  await open('/trends', [
    weight(82, { takenAt: '2027-03-04T00:00:00Z' }),
    weight(82, { takenAt: '2027-03-07T12:00:00Z' }),
  ]);
  const chart = await laidOutChart(/Weight chart/);

  const line = chart.UNSAFE_getAllByType(Path).find(({ props }) => props.stroke);

  const { left, right, top, bottom } = plotAreaIn(chart.UNSAFE_getByType(LineChart));
  const middle = (top + bottom) / 2;
  expect(line.props.d.match(/[\d.]+/g).map(Number)).toEqual([
    left,
    middle,
    (left + right) / 2,
    middle,
  ]);
});

test("chart-kit's bars meet the axes drawn around them", async () => {
  await open('/trends', [walk(4000, { takenAt: daysAgo(3) })]);
  const chart = await laidOutChart(/Steps chart/);

  const { x, y, width, height } = chart
    .UNSAFE_getAllByType(Rect)
    .find(({ props }) => props.fill !== 'transparent').props;

  const { left, right, top, bottom } = plotAreaIn(chart.UNSAFE_getByType(BarChart));
  expect([x + width / 2, y, y + height].map(Math.round)).toEqual([(left + right) / 2, top, bottom]);
});

test("a meal's entry shows its response", async () => {
  const lunch = testedMeal('Rice', daysAgo(1), [100, 185, 140]);

  await open(`/entries/${lunch[0].id}`, lunch);

  await expectToSee('+85 mg/dL');
});

test('a meal with too few readings says so', async () => {
  const rice = meal('Rice', 50, { takenAt: daysAgo(1) });

  await open(`/entries/${rice.id}`, [rice]);

  await expectToSee(/Too few readings/);
});

test("a coach follows a member's meal to its day", async () => {
  const { member, coach } = await server.memberWithCoach();
  await member.log(...testedMeal('Rice', daysAgo(1), [100, 175, 140]));
  await phone.openAs(coach, `/members/${member.id}`);

  await tap(/Meal response/);
  await tap(/Rice/);

  await expectToSee('+75 mg/dL');
});

test('the report is handed to the share sheet', async () => {
  phone.services.sharePdf = jest.fn(async () => {});
  await open('/trends', [weight(82)]);

  await tap(/Report for the doctor/);
  await tap('Share PDF');

  await eventually(() =>
    expect(phone.services.sharePdf).toHaveBeenCalledWith({
      fileName: 'evenkeel-report-2027-03-10.pdf',
      html: expect.stringContaining('Robin Vale'),
    }),
  );
});

test("offline, another period says so and does not keep the last one's figures", async () => {
  await open('/trends', [glucose(100)]);
  await expectToSee('1 of 1 reading in range');
  await phone.goOffline();

  await tap('Previous 7 days');

  await expectToSee('This will load when you are back online.');
  expect(isShown('1 of 1 reading in range')).toBe(false);
});
