import { call } from '@test/support/functions';
import { newPro, newStaff } from '@test/support/people';
import { buy } from '../pro/buying';
import { makeCode, makePage, scan } from './making';

const disable = (id, staff) =>
  call('moderateBusiness', { kind: 'page', id, reason: 'scam' }, staff);

export async function leaveFootprint(member) {
  await buy(member);
  await scan(await makeCode(member));
  await disable(await makePage(member), await newStaff());
}

export async function leaveStaffFootprint(staff) {
  await disable(await makePage(await newPro()), staff);
}
