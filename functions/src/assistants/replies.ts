import { chunksOf } from '@domain/assistants/reply';
import { callable, SURGE } from '../platform/callable';
import { keyedHash } from '../platform/settings';
import { currentResponder } from './library';
import { quotaOf } from './quota';
import { keepExchange } from './threads';

export const assistantReply = callable(
  'assistantReply',
  async (input, caller, sendChunk) => {
    const { requestId: id, threadId, assistant, text: question, cooking = null } = input;
    const { uid, account, now: at } = caller;
    const quota = quotaOf(caller, input);
    const respond = await currentResponder();
    const reply = respond(input);
    // The question is part of the receipt, so that an id cannot be reused to ask for free.
    const receipt = keyedHash('message', id, threadId, assistant, question);
    const allowance = await quota.spendOn(receipt, async () => {
      for (const chunk of chunksOf(reply.text)) await sendChunk(chunk);
      if (uid && account) {
        await keepExchange(uid, threadId, { id, assistant, cooking, question, reply, at });
      }
    });
    return { reply, allowance, at };
  },
  SURGE,
);

export const assistantAllowance = callable('assistantAllowance', async (input, caller) =>
  quotaOf(caller, input).read(),
);
