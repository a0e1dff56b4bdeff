import { phone } from './native/phone';
import { launch, see, tap } from './support/app';
import { cachesOnDisk, planCaches, run } from './support/cleaning';

test('a phone that is too full to start on says what to do, and then starts', async () => {
  phone.isFull = true;
  const app = await launch({
    files: { 'Stuff/notes.txt': 'hello' },
    async whileOpening() {
      await see(/the storage is full\. Delete a file or an app/);
      phone.isFull = false;
      await tap('Try again');
    },
  });
  await app.scan('Stuff');
});

test('Run spends the reserve, and once that is gone says what to do and keeps the plan', async () => {
  const app = await planCaches('core');
  phone.isFull = true;
  await tap('Run');
  await see(/^There is no room for the record.*run the plan again/);
  expect([cachesOnDisk(), await app.engine.ports.journals.names()]).toEqual([2, []]);
  phone.isFull = false;
  await run(app);
  expect(cachesOnDisk()).toBe(0);
});
