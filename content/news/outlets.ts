import type { Outlet } from '@domain/news/sources';

/** elTOQUE is left out on purpose: its terms bar automated reading outside its API. */
export const OUTLETS: Outlet[] = [
  { name: '14ymedio', url: 'https://www.14ymedio.com/rss/' },
  { name: 'Diario de Cuba', url: 'https://diariodecuba.com/rss.xml' },
  { name: 'CiberCuba', url: 'https://www.cibercuba.com/noticias/cibercuba/rss.xml' },
  { name: 'CubaNet', url: 'https://www.cubanet.org/feed/' },
  { name: 'Martí Noticias', url: 'https://www.martinoticias.com/api/z_bol-vomx-tpevvii' },
  { name: 'ADN Cuba', url: 'https://adncuba.com/es/rss.xml' },
  { name: 'Cubanos por el Mundo', url: 'https://www.cubanosporelmundo.com/feed/' },
  { name: 'OnCuba', url: 'https://oncubanews.com/feed/' },
  { name: 'Havana Times', url: 'https://havanatimes.org/feed/' },
  { name: 'Periódico Cubano', url: 'https://www.periodicocubano.com/feed/' },
  { name: 'Periodismo de Barrio', url: 'https://periodismodebarrio.org/feed/' },
  { name: 'El Estornudo', url: 'https://revistaelestornudo.com/feed' },
  { name: 'Directorio Cubano', url: 'https://www.directoriocubano.info/feed/' },
];
