import type { CommentsReason } from '@domain/comments/calls';
import type { Wording } from '../wording';

export const comments = {
  title: 'Comentarios',
  titleWithCount: 'Comentarios · {{total, number}}',
  emptyTitle: 'Aún no hay comentarios',
  emptyMessage: 'Di lo que piensas y abre la conversación.',
  fromBlocked: '{{count, number}} comentarios de personas que bloqueaste',
  fromBlocked_one: '1 comentario de alguien que bloqueaste',
  anonymous: 'Anónimo',
  member: 'Miembro',
  label: 'Tu comentario',
  placeholder: 'Escribe un comentario…',
  send: 'Enviar comentario',
  sent: 'Comentario publicado',
  signInReason: 'Entra para comentar.',
  menu: 'Opciones del comentario de {{name}}',
  authorPage: 'Ver su página',
  delete: 'Eliminar mi comentario',
  deleteQuestion: '¿Eliminar tu comentario?',
  deleteEffect: 'No podrás recuperarlo.',
  deleted: 'Comentario eliminado',
  remove: 'Retirar comentario',
  restore: 'Restaurar',
  keep: 'Mantener',
  decisions: {
    restore: 'Comentario aprobado',
    remove: 'Comentario retirado',
  },
  problems: {
    commentsClosed: 'No puedes comentar en las publicaciones de esta persona.',
    commentUnderAlias:
      'Organizas esta campaña con un alias, y el comentario mostraría tu nombre. Publica una novedad.',
    commentRepeated: 'Ya publicaste esto mismo hace poco. Escribe algo distinto.',
  } satisfies Wording<CommentsReason>,
};
