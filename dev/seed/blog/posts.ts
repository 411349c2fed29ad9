import type { PostContent } from '@domain/blog/post';
import type { logins } from '../../logins';

interface SamplePost extends Omit<PostContent, 'coverId'> {
  postId: string;
  author: keyof typeof logins;
  hoursAgo: number;
}

export const samplePosts: SamplePost[] = [
  {
    postId: 'muestra-azotea',
    author: 'neighbour',
    hoursAgo: 2,
    category: 'story',
    title: 'La azotea donde sí hay cobertura',
    bodyHtml: `<p>En mi edificio la señal solo llega junto al tanque de agua. Todas las tardes, cuando baja el sol, subimos seis o siete vecinos con el teléfono en alto, como quien pide la palabra.</p>
      <p>Al principio cada uno buscaba su esquina. Ahora sabemos cómo se llaman los nietos de Ofelia, qué turno tiene el hijo de Papo y <em>cuánto frío</em> hace en ciudades que nunca hemos visto.</p>
      <h2>Una silla para Ofelia</h2>
      <p>Ofelia tiene ochenta y un años y sube los cuatro pisos descansando en cada rellano. Un día alguien dejó arriba una silla. Al otro apareció un toldo, y después <strong>un termo de café</strong> que nadie dice de quién es.</p>
      <blockquote>Esto ya no es una azotea, mijo. Esto es la sala de la casa.</blockquote>
      <p>Cuando se cae la llamada, nadie baja enseguida. Nos quedamos un rato mirando hacia el mar, que desde aquí es apenas una raya.</p>`,
  },
  {
    postId: 'muestra-flan',
    author: 'pro',
    hoursAgo: 7,
    category: 'recipe',
    title: 'El flan de mi abuela, sin horno',
    bodyHtml: `<p>Mi abuela nunca tuvo horno, y no he probado un flan mejor. Lo hago igual en la cafetería, y siempre se acaba antes del mediodía.</p>
      <h2>Lo que lleva</h2>
      <ul><li>Una lata de leche condensada</li><li>La misma medida de leche</li><li>Cuatro huevos</li><li>Media taza de azúcar para el caramelo</li></ul>
      <h2>Cómo se hace</h2>
      <ol><li>Derrite el azúcar y cubre con ella el fondo de una flanera.</li><li>Mezcla lo demás <strong>sin hacer espuma</strong> y cuélalo encima.</li><li>Tapa y cocina a baño de María hasta que un palillo salga limpio, cerca de una hora.</li><li>Enfríalo toda la noche antes de virarlo.</li></ol>
      <p>Dejé las fotos del paso a paso en <a href="https://example.org/flan">mi libreta de recetas</a>.</p>`,
  },
  {
    postId: 'muestra-invierno',
    author: 'lapsedPro',
    hoursAgo: 26,
    category: 'migration',
    title: 'Lo que nadie me contó del primer invierno',
    bodyHtml: `<p>Llegué en noviembre con un abrigo prestado y la idea de que el frío era cuestión de carácter. Duré hasta la primera parada de guagua.</p>
      <h2>Tres cosas que aprendí</h2>
      <ul><li>La biblioteca pública tiene calefacción, impresora y gente con paciencia.</li><li>Cada papel va a una carpeta, y de cada uno guardo una foto.</li><li>Preguntar dos veces no es ninguna vergüenza.</li></ul>
      <p>En marzo vi el primer árbol con flores y llamé a mi madre solo para enseñárselo.</p>`,
  },
  {
    postId: 'muestra-mesa',
    author: 'member',
    hoursAgo: 50,
    category: 'opinion',
    title: 'Discutir sin levantarnos de la mesa',
    bodyHtml: `<p>En mi familia hay de todo: quien se fue, quien se quedó y quien todavía lo está pensando. Durante años resolvimos las diferencias dejando de hablarnos.</p>
      <p>No pido que pensemos igual. Pido que el país que venga se parezca a un almuerzo de domingo: <strong>mucho ruido y nadie afuera</strong>.</p>`,
  },
  {
    postId: 'muestra-bicicleta',
    author: 'neighbour',
    hoursAgo: 98,
    category: 'story',
    title: 'La bicicleta que ha tenido cinco dueños',
    bodyHtml: `<p>Fue de mi tío, luego de mi primo y después de dos amigos del barrio. Cada uno, antes de irse, se la dejó al siguiente con las gomas infladas.</p>
      <p>Ahora es mía. Le he cambiado todo menos el timbre, que suena igual que cuando éramos muchos.</p>`,
  },
  {
    postId: 'muestra-atajo',
    author: 'lapsedPro',
    hoursAgo: 140,
    category: 'migration',
    title: 'Un conocido dice que tiene un atajo para las citas',
    bodyHtml:
      '<p>Me hablaron de un señor que adelanta cualquier trámite si le pagas primero. Yo no lo he probado, pero lo cuento por si a alguien le sirve.</p>',
  },
];
