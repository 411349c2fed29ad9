import { correctedGuide, NO_CORRECTIONS, type Corrections } from '@domain/assistants/corrections';
import type { Responder } from '@domain/assistants/responder';
import { corrections } from './store';

let built: { revision: string | undefined; responder: Promise<Responder> } | undefined;

async function build(changes: Corrections): Promise<Responder> {
  const [{ LIBRARY }, { createResponder }] = await Promise.all([
    import('@content/guides'),
    import('@domain/assistants/responder'),
  ]);
  const guides = LIBRARY.guides.map((guide) => correctedGuide(guide, changes));
  return createResponder({ ...LIBRARY, guides });
}

/** One read a question, so that a correction holds from the very next answer. */
export async function currentResponder(): Promise<Responder> {
  const snapshot = await corrections.get();
  const revision = snapshot.updateTime?.valueOf();
  if (!built || built.revision !== revision) {
    built = { revision, responder: build({ ...NO_CORRECTIONS, ...snapshot.data() }) };
  }
  return built.responder;
}
