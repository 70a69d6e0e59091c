import {
  acceptJob,
  addUser,
  callApi,
  createFloat,
  createJob,
  createTruck,
  submitWaybill,
  type TestCompany,
} from './support/api';
import { setAirplaneMode } from './support/deviceControls';
import { expect, test } from './support/fixtures';
import {
  acknowledgeOversize,
  chooseRig,
  finishWizard,
  pressConfirm,
  pressContinue,
  runWizard,
} from './support/wizard';

const RIG = { truck: 'T-410', trailer: 'F-22' };

async function createAssignedLoad({ office, driver }: TestCompany) {
  return {
    truck: await createTruck(office),
    float: await createFloat(office),
    job: await createJob(office, { driverId: driver.id }),
  };
}

test('the wizard starts the job and puts both units in use, with the job in their history', async ({
  company,
  openPhone,
}) => {
  await createAssignedLoad(company);
  const driverPhone = await openPhone(company.driver);

  await runWizard(driverPhone, RIG);

  await expect(driverPhone.getByRole('button', { name: /#1001.*In progress/ })).toBeVisible();
  const officePhone = await openPhone(company.office, '/fleet');
  await expect(officePhone.getByRole('button', { name: 'F-22 · In use' })).toBeVisible();
  await officePhone.getByRole('button', { name: 'T-410 · In use' }).click();
  await expect(officePhone.getByRole('button', { name: '#1001 · Generator house' })).toBeVisible();
});

test('a measured width of 10 ft with no permit warns the driver, then needs attention', async ({
  company,
  openPhone,
}) => {
  await createAssignedLoad(company);
  const driverPhone = await openPhone(company.driver);
  await chooseRig(driverPhone, RIG);

  await driverPhone.getByRole('textbox', { name: 'Width' }).fill('10 ft');
  await expect(driverPhone.getByText('This load is 1′ 6″ over legal width.')).toBeVisible();
  await acknowledgeOversize(driverPhone);
  await finishWizard(driverPhone);

  const officePhone = await openPhone(company.office);
  await expect(officePhone.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await expect(
    officePhone.getByRole('button', { name: /#1001.*Oversize with no TX permit/ }),
  ).toBeVisible();
});

test('an oversize load accepted with no signal shows that it has no permit', async ({
  company,
  openPhone,
}) => {
  await createAssignedLoad(company);
  const phone = await openPhone(company.driver);
  await chooseRig(phone, RIG);
  await setAirplaneMode(phone, true);

  await phone.getByRole('textbox', { name: 'Height' }).fill('14-6');
  await acknowledgeOversize(phone);
  await finishWizard(phone);

  await expect(phone.getByRole('button', { name: /In progress · No TX permit/ })).toBeVisible();
});

test('the second of two drivers who confirm one truck is sent back to choose another', async ({
  company,
  openPhone,
}) => {
  const { truck } = await createAssignedLoad(company);
  const otherDriver = await addUser(company, 'driver', 'Dale Whitaker');
  const otherJob = await createJob(company.office, { driverId: otherDriver.id });
  const phone = await openPhone(company.driver);
  await chooseRig(phone, RIG);
  await pressContinue(phone);
  await phone.route('**/jobs/*/accept', async (route) => {
    await acceptJob(otherDriver, otherJob.id, { truckId: truck.id });
    await route.continue();
  });

  await pressConfirm(phone);

  await expect(
    phone.getByText('T-410 is no longer available. Choose another truck.'),
  ).toBeVisible();
  await expect(phone.getByRole('radio', { name: /T-410.*On another job/ })).toBeDisabled();
});

test('"Release and use" moves the truck from a signed job to the next load', async ({
  company,
  openPhone,
}) => {
  const { truck, job } = await createAssignedLoad(company);
  await acceptJob(company.driver, job.id, { truckId: truck.id });
  await submitWaybill(company.driver, job.id);
  await createJob(company.office, { driverId: company.driver.id });
  const phone = await openPhone(company.driver);

  await runWizard(phone, { truck: 'On #1001 · Release and use' });

  const { currentAssignment } = await callApi(company.office, 'GET', `/assets/${truck.id}`);
  expect(currentAssignment.ticketNumber).toBe('1002');
});

test('a declined job leaves the driver and returns to Open with the reason', async ({
  company,
  openPhone,
}) => {
  const { job } = await createAssignedLoad(company);
  const phone = await openPhone(company.driver);
  await phone.getByRole('button', { name: '#1001 Generator house' }).click();

  await phone.getByRole('button', { name: 'Decline' }).click();
  await phone.getByRole('button', { name: 'Out of hours' }).click();
  await phone.getByRole('button', { name: 'Decline job' }).click();

  await expect(phone.getByRole('heading', { name: 'No jobs assigned' })).toBeVisible();
  const { status, timeline } = await callApi(company.office, 'GET', `/jobs/${job.id}`);
  expect(status).toBe('open');
  expect(timeline).toContainEqual(expect.objectContaining({ reason: 'Out of hours' }));
});
