import { statementQueue } from './statementQueue';

/** A connection whose statements end only when the test ends them. */
function slowConnection() {
  const started = [];
  const ends = new Map();
  const queue = statementQueue((source) => {
    started.push(source);
    return new Promise((resolve, reject) => ends.set(source, { resolve, reject }));
  });
  return { ...queue, started, ends };
}

const turn = () => new Promise(setImmediate);

test('the caller goes on while its write runs, and the next statement waits for that write', async () => {
  const { send, rows, started, ends } = slowConnection();
  await send('write', []);
  const read = rows('read');
  await turn();
  expect(started).toEqual(['write']);

  ends.get('write').resolve([]);
  await turn();
  ends.get('read').resolve([[1]]);
  expect([await read, started]).toEqual([[[1]], ['write', 'read']]);
});

// A full disk rolls the transaction back, so a later statement would be committed on its own.
test('after a write has failed, nothing runs until the transaction has been told', async () => {
  const { send, rows, settle, started, ends } = slowConnection();
  await send('first', []);
  ends.get('first').reject(new Error('disk is full'));
  await expect(send('second', [])).rejects.toThrow('full');
  await expect(rows('read')).rejects.toThrow('full');
  await expect(settle()).rejects.toThrow('full');
  expect(started).toEqual(['first']);

  await send('next action', []);
  expect(started).toEqual(['first', 'next action']);
});

test("a transaction's last write is waited for", async () => {
  const { send, settle, ends } = slowConnection();
  await send('last', []);
  const settled = settle();
  await turn();
  ends.get('last').reject(new Error('constraint failed'));
  await expect(settled).rejects.toThrow('constraint');
});
