import { addUser, createCompany, createFloat, createJob, createTruck } from '../../e2e/support/api';

/** Creates a company in which every name is too long for one line, with one assigned job. */
export async function createLongNameCompany() {
  const company = await createCompany(
    'Trans-Pecos Heavy Haul, Winch and Rig Moving Services of West Texas LLC',
  );
  const driver = await addUser(
    company,
    'driver',
    'María Guadalupe de los Ángeles Villarreal-Montemayor-Whitaker',
  );
  const truck = await createTruck(company.office, {
    unitNumber: 'KENWORTH-C500-TANDEM-WINCH-0410-ODESSA',
  });
  const float = await createFloat(company.office, {
    unitNumber: 'OILFIELD-FLOAT-ROLLING-TAILBOARD-0022',
  });
  const job = await createJob(company.office, {
    driverId: driver.id,
    customer: 'Delaware Basin Consolidated Exploration and Production Operating Partners LP',
    pickup: 'University Lands Block 21 Section 14 central tank battery, 11 miles north of Pyote',
    dropoff: 'Rattlesnake Flats Federal Com 13-24 Wolfcamp A 701H, Lea County, New Mexico',
    loadDesc: 'Triplex mud pump skid with charging pump, pulsation dampener and spare fluid ends',
    poNumber: 'AFE-2027-DELAWARE-0001148-REVISION-C',
    rate: '128450.75',
  });
  return { ...company, driver, truck, float, job };
}
