import { groupSalesDays, listRangePresets } from '../../src/lib/payments/salesRanges';

const DAYS = [
  { local_date: '2027-01-31', currency: 'USD', net_cents: 100 },
  { local_date: '2027-02-01', currency: 'EUR', net_cents: 9000 },
  { local_date: '2027-02-01', currency: 'USD', net_cents: -30 },
];

test.each([
  ['last7Days', '2027-01-04', '2027-01-10'],
  ['last30Days', '2026-12-12', '2027-01-10'],
  ['thisMonth', '2027-01-01', '2027-01-10'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('on 10 January the preset %s is %s to %s', (name, from, to) => {
  expect(listRangePresets('2027-01-10')).toContainEqual({ name, from, to });
});

describe('groupSalesDays', () => {
  test('gives every day of a short range a period in one currency', () => {
    const { periods } = groupSalesDays({ from: '2027-01-30', to: '2027-02-01', days: DAYS }, 'USD');

    expect(periods.map((period) => period.netCents)).toEqual([0, 100, -30]);
  });

  test('sums weeks past 31 days', () => {
    const chart = groupSalesDays({ from: '2027-01-01', to: '2027-02-01', days: DAYS }, 'USD');

    expect(chart.unit).toBe('week');
    expect(chart.periods.at(-1)).toEqual({ from: '2027-01-29', to: '2027-02-01', netCents: 70 });
  });

  test('sums calendar months past 20 weeks', () => {
    const chart = groupSalesDays({ from: '2027-01-15', to: '2027-12-31', days: DAYS }, 'USD');

    expect(chart.unit).toBe('month');
    expect(chart.periods.slice(0, 2)).toEqual([
      { from: '2027-01-15', to: '2027-01-31', netCents: 100 },
      { from: '2027-02-01', to: '2027-02-28', netCents: -30 },
    ]);
  });
});
