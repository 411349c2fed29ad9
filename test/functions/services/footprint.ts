import { randomUUID } from 'node:crypto';
import { filePath } from '@domain/files/files';
import { insuranceForm } from '@test/domain/services/samples';
import { call, request } from '@test/support/functions';
import { newMember, newStaff } from '@test/support/people';
import { pdfOf, upload } from '../files/uploads';

export async function submit(
  person,
  { type = 'insurance', formData = insuranceForm, fileIds = [] } = {},
) {
  const requestId = randomUUID();
  await call('submitRequest', { requestId, content: { type, formData }, fileIds }, person);
  return requestId;
}

export const move = (requestId, status, staff, message = 'Nos falta tu carta de ingresos.') =>
  call('setRequestStatus', { requestId, status, message, changeId: randomUUID() }, staff);

async function handleRequest(member, staff) {
  const { id } = await upload(member, pdfOf(), { name: `${member.displayName}.pdf` });
  const formData = { ...insuranceForm, fullName: member.displayName };
  const requestId = await submit(member, { formData, fileIds: [id] });
  await request(filePath(id), { as: staff });
  await move(requestId, 'needsInfo', staff, `Hola, ${member.displayName}`);
}

export const leaveFootprint = async (member) => handleRequest(member, await newStaff());
export const leaveStaffFootprint = async (staff) => handleRequest(await newMember(), staff);
