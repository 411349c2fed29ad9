import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { Refusal } from '@domain/api/problem';
import { excerpt } from '@domain/common/text';
import type { RequestStep, ServiceRequest } from '@domain/services/request';
import { notify } from '../inbox/notices';
import { collection } from '../platform/firebase';

const SUBJECT_MAX = 140;

export const serviceRequests = collection<ServiceRequest>('serviceRequests');

/** Somebody else's request is refused like one that does not exist. */
export function ownRequest(
  snapshot: DocumentSnapshot<ServiceRequest>,
  uid: string,
): ServiceRequest {
  const found = snapshot.data();
  if (found?.userId !== uid) throw new Refusal('notFound');
  return found;
}

export function tellOwner(
  transaction: Transaction,
  requestId: string,
  { userId, type }: ServiceRequest,
  step: RequestStep,
) {
  notify(transaction, userId, `request-${requestId}-${step.id}`, {
    area: 'services',
    event: step.status,
    subject: step.by === 'staff' ? excerpt(step.message, SUBJECT_MAX) : '',
    params: { type },
    path: `/services/requests/${requestId}`,
    at: step.at,
  });
}

/** Moves a request to a step's status, on its timeline and in its owner's inbox alike. */
export function takeStep(
  transaction: Transaction,
  requestId: string,
  request: ServiceRequest,
  step: RequestStep,
) {
  transaction.update(serviceRequests.doc(requestId), {
    status: step.status,
    timeline: [...request.timeline, step],
    updatedAt: step.at,
  });
  tellOwner(transaction, requestId, request, step);
}
