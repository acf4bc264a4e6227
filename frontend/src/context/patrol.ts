import { logged } from '@/src/application/log';
import { PatrolRecorder } from '@/src/application/patrol/patrol-recorder';
import { perSession } from '@/src/application/session/session';
import { newId } from '@/src/services/new-id';
import { fieldWorkOf } from './field-work';

export const patrolRecorderOf = perSession((session) => {
  const { owner, storage, now } = session;
  const recorder = new PatrolRecorder({ owner, storage, now, newId }, fieldWorkOf(session).outbox);
  recorder.restore().catch(logged('restore the patrol'));
  return recorder;
});
