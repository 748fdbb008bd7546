import {
  compareVisitOrder,
  getInsertionOrders,
  getReorderedOrders,
  type OrderedVisit,
} from '../../src/domain/visitOrder';

function getSequence(visits: OrderedVisit[], orders: Map<string, number>) {
  return visits
    .map(visit => ({ ...visit, order: orders.get(visit.id) ?? visit.order }))
    .sort(compareVisitOrder)
    .map(visit => visit.id)
    .join('');
}

function buildRound(...orders: number[]) {
  return orders.map((order, index) => ({ id: 'abc'[index]!, time: `0${index + 7}:00`, order }));
}

describe.each([
  ['sparse', buildRound(1000, 2000, 3000)],
  ['consecutive', buildRound(0, 1, 2)],
  ['equal', buildRound(0, 0, 0)],
])('in a round with %s orders', (_name, round) => {
  test.each([
    ['06:00', 'xabc'],
    ['07:30', 'axbc'],
    ['20:00', 'abcx'],
  ])('a visit at %s is inserted by time', (time, expectedSequence) => {
    const visit = { id: 'x', time, order: 0 };

    expect(getSequence([...round, visit], getInsertionOrders(round, [visit]))).toBe(
      expectedSequence,
    );
  });

  test.each([
    ['c', null, 'cab'],
    ['c', 'a', 'acb'],
    ['a', 'c', 'bca'],
  ])('%s dropped after %s gives %s', (visitId, previousVisitId, expectedSequence) => {
    expect(getSequence(round, getReorderedOrders(round, visitId, previousVisitId))).toBe(
      expectedSequence,
    );
  });
});

test('a drag changes one visit when its neighbours leave a gap', () => {
  expect(getReorderedOrders(buildRound(1000, 2000, 3000), 'c', 'a').size).toBe(1);
});

test('inserted visits keep their sequence, even against their times', () => {
  const round = buildRound(1000, 2000, 3000);
  const visits = [
    { id: 'x', time: '08:30', order: 0 },
    { id: 'y', time: '07:30', order: 0 },
  ];

  expect(getSequence([...round, ...visits], getInsertionOrders(round, visits))).toBe('abxyc');
});
