import { main } from '../scripts/commands';
import { logins } from './logins';
import { createPerson } from './people';
import { modulesIn } from './stack/modules';

main(async () => {
  await Promise.all(Object.values(logins).map(createPerson));
  const areas = await modulesIn<{ seed(now: number): Promise<void> }>('dev/seed');
  for (const [, { seed }] of areas) await seed(Date.now());
});
