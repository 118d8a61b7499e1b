import { createTapJudge } from './doubleTap';

const row = (y) => ({ x: 0, y, width: 300, height: 50 });

/** Makes each tap `[control, y, at, frames]` in turn, and says which ones counted. */
const counted = (...taps) => {
  const judge = createTapJudge();
  return taps.map(([control, y, at, frames]) => {
    judge.noteTouch({ x: 100, y, at }, new Map(Object.entries(frames)));
    return control && judge.accepts(control, at);
  });
};

const FORM = { covered: row(100), confirm: row(100), below: row(150), far: row(400) };
const CONFIRM = ['confirm', 145, 0, FORM];

test.each([
  ['has appeared', ['save', 145, 399, { save: row(100) }]],
  ['has appeared where the thumb drifted to', ['save', 160, 250, { save: row(150) }]],
  ['has moved there', ['far', 145, 250, { far: row(100) }]],
  ['has moved to where the thumb drifted', ['far', 160, 250, { far: row(150) }]],
  ['was covered until now', ['covered', 145, 250, FORM]],
])('a second tap is ignored by a control that %s', (_how, second) => {
  expect(counted(CONFIRM, second)).toEqual([true, false]);
});

test.each([
  ['the same control', ['confirm', 145, 80, FORM]],
  ['a neighbour that stood still, however near', ['below', 151, 80, FORM]],
  ['a new control somewhere else', ['save', 200, 80, { save: row(175) }]],
  ['a new control on the same spot after 400 ms', ['save', 145, 400, { save: row(100) }]],
])('a tap counts on %s', (_what, second) => {
  expect(counted(CONFIRM, second)).toEqual([true, true]);
});

test('ignored taps do not prolong the wait', () => {
  const save = (at) => ['save', 145, at, { save: row(100) }];
  expect(counted(CONFIRM, save(150), save(300), save(450))).toEqual([true, false, false, true]);
});

test('a first tap that pressed nothing guards only what was not there', () => {
  const idle = [null, 145, 0, FORM];
  expect(counted(idle, ['next', 145, 250, { next: row(100) }])).toEqual([null, false]);
  expect(counted(idle, ['confirm', 145, 250, FORM])).toEqual([null, true]);
});

test('the wait runs from when the finger lifts', () => {
  const judge = createTapJudge();
  judge.noteTouch({ x: 9, y: 9, at: 0 }, new Map());
  judge.accepts('confirm', 300);
  judge.noteTouch({ x: 9, y: 9, at: 500 }, new Map());
  expect(judge.accepts('save', 560)).toBe(false);
});

test('a field takes the focus from a quick tap only if it stood there before', () => {
  const isSecondTapWith = (frames) => {
    const judge = createTapJudge();
    judge.noteTouch({ x: 100, y: 145, at: 0 }, new Map(Object.entries(FORM)));
    judge.accepts('confirm', 0);
    judge.noteTouch({ x: 100, y: 155, at: 100 }, new Map(Object.entries(frames)));
    return judge.isSecondTap();
  };
  expect([FORM, { far: row(150) }].map(isSecondTapWith)).toEqual([false, true]);
});
