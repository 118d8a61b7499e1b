import { expect, test } from './fixtures/index.js';
import { ManageScreens } from './page-models/ManageScreens.js';

test("renaming a customer leaves another phone's new number alone", async ({ phone, manager, staff }) => {
  const { id } = await manager.addCustomer();
  await phone.open(staff, `/customers/${id}`);
  await phone.page.getByRole('button', { name: /^Edit/ }).click();
  await phone.fill({ Name: 'Dana Ruiz Vega' });
  await manager.patch(`/customers/${id}`, { phone: '555 867 5309' });
  await phone.button('Save').click();
  await expect
    .poll(() => manager.get(`/customers/${id}`))
    .toMatchObject({ name: 'Dana Ruiz Vega', phone: '5558675309' });
});

test('renaming a machine that another phone has deactivated does not bring it back', async ({
  phone,
  manager,
}) => {
  const manage = new ManageScreens(phone.page);
  const [{ id }] = await manager.addMachines(1);
  await phone.open(manager, '/manage/machines');
  await expect(manage.machines).toHaveCount(1);
  await manager.patch(`/machines/${id}`, { active: false });
  await manage.editMachine('Machine 1', { name: 'Corner' });
  expect((await manager.get('/machines')).items).toMatchObject([{ label: 'Corner', active: false }]);
});

test("Profile undoes no other phone's change, and keeps what is typed during a save", async ({
  phone,
  staff,
}) => {
  const saved = async () => (await staff.call('GET', '/me')).body;
  await phone.open(staff, '/profile');
  await phone.fill({ Address: '12 Elm' });
  await staff.call('PATCH', '/me', { phone: '555 867 5309' });
  const reply = phone.network.holdReply('PATCH /me');
  await phone.button('Save').click();
  await reply.reached;
  await phone.fill({ Address: '12 Elm Road' });
  reply.release();
  await expect(phone.field('Phone')).toHaveValue('555 867 5309');
  await expect(phone.field('Address')).toHaveValue('12 Elm Road');
  await phone.button('Save').click();
  await expect.poll(saved).toMatchObject({ phone: '555 867 5309', address: '12 Elm Road' });
});
