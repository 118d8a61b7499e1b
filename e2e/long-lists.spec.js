import { expect, test } from './fixtures/index.js';

test('a list that is scrolled to its end while it refreshes goes on', async ({ phone, page, staff }) => {
  const [first, last, dana] = [
    await staff.addCustomer('Olga Oldest'),
    await staff.addCustomer('Fay Fiftieth'),
    await staff.addCustomer(),
  ];
  for (const customer of [first, last, ...Array(49).fill(dana)]) await staff.pay(customer, 100);
  const rowOf = ({ name }) => page.getByRole('button', { name }).first();
  const scrollTo = (customer) =>
    expect(async () => {
      await page.mouse.move(150, 400);
      await page.mouse.wheel(0, 5000);
      await expect(rowOf(customer)).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 15_000 });

  await phone.open(staff, '/cashouts');
  await rowOf(dana).click();
  const refresh = phone.network.hold('GET /cashouts');
  await phone.button('Back').click();
  await refresh.reached;
  await scrollTo(last);
  refresh.release();
  await scrollTo(first);
});
