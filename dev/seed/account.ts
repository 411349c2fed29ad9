import { updateProfile } from '@server/account';
import { invoke } from '../invoke';
import { logins } from '../logins';

const BIOS = [
  [logins.member, 'Santiaguera en Madrid. Escribo de lo que cabe en una maleta y de lo que no.'],
  [logins.neighbour, 'Del barrio de toda la vida. Cuento lo que veo desde el portal de mi casa.'],
  [logins.pro, 'Llegué con una libreta de recetas y ahora tengo mi propio negocio.'],
] as const;

export async function seed(): Promise<void> {
  for (const [person, bio] of BIOS) {
    const { displayName, country } = person;
    await invoke(updateProfile, { displayName, country, bio, avatarId: null }, person);
  }
}
