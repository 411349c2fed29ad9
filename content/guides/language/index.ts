import type { Lexicon } from '@domain/assistants/terms';
import { EVERYDAY_WORDS } from './everydayWords';
import { KITCHEN_WORDS } from './kitchenWords';
import { LEGAL_WORDS } from './legalWords';

const SPANISH_GRAMMAR = `
  a al algo algún alguna alguno algunos algunas alguien ante aquel aquí allá allí acá ahí así aun
  aunque cada como con cual cuales cualquier cuánto cuánta cuántos cuántas de del desde donde e el
  él ella ellas ellos en entonces era eran eres es esa esas ese eso esos esta está estaba estamos
  están estar estas este esto estos estoy esté fue fueron fui ha haber había habría han has hasta
  hay haya he hemos la las le les lo los más me mi mía mío mis mucho mucha muchos muchas muy nada
  ni no nos nosotros nuestro o otra otro otros otras para pero poco por porque pues que quien
  quienes se sea según ser será sería si sido sobre solo somos son soy su sus tal también tan
  tanto te ti toda todas todo todos tu tus u un una unas uno unos usted y ya yo`;

const ENGLISH_GRAMMAR = `
  about after all also am an and any anyone anything are as at be because been being but by can
  could d did do does doing for from had has have having he her here him his how i if in into is
  it its just ll m many may more much must my of off on one only or our out over re s shall she
  should so some someone still such t than that the their them then there these they this those to
  too under up ve very was we were what whats where which who whom why will with would yet you
  your`;

const CHATTER = `
  hola buenas buenos saludos gracias favor porfa porfavor oye oiga mira asere acere consorte socio
  compadre compay mijo mija chico chica bro brother amigo amiga caballero bolá disculpa disculpe
  duda pregunta preguntar quiero quiere quieren quisiera quería queremos gustaría saber sabe sabes
  sé dime dame dice dicen dijo dijeron decir decirme digan explica explícame explicar explicarme
  ayuda ayúdame ayudar ayudarme puedo puede pueden puedes podemos podría podrá podré pueda poder
  debo debe tengo tiene tienen tienes tenemos tenía tener tenga tendría tuve hago hace hacen hacer
  hacerlo hacerla hacerme hacerse hice hizo haga necesito necesita necesitan voy va vamos van ir
  iba dan da dar daría dieron dio pasa pasaría ahora ahorita hoy ayer anoche todavía siempre bien
  bueno buena buen verdad cierto realmente exactamente cosa cosas tema gente manera forma oí
  escuché leí vi información info posible queda quede quedan queden quedó quedaron dejan deja
  dejar permiten permite permitido conseguir consigo obtener obtengo coger poner pongo pone echo
  echar usar uso usa sirve sirven rico rica ricos ricas sabroso pasar pasan persona ok fin final
  acabo mil querer estuve estuvo estuvimos tuvo tuvieron dando den haciendo hecho dicho puso
  pusieron pongan sepa supe quiso podido fuimos vaya vayan vas soltar soltaron enterarme enteré
  entender entiendo conocer conozco hablar contar comprar compré vender vendí regalar regalo
  cuidar cuidando manejar montar caer pasó pasado pasada pasando parece suceder ocurre ocurrió
  resolver cumplir cumplí lograr logro intentar comenzar asustado auxilio socorro peligroso riesgo
  chance obligatorio obligado necesario recomendable correcto normal general completo entero
  bastante demasiado suficiente grande pequeño malo mal peor rápidamente pronto tras durante
  contra hacia conmigo contigo ninguno ninguna ningún varios varias propio nomás pienso piensa
  pensando creo seguro sigo ando anda viene venir vengo pensaba resulta problema lío tremendo
  tremenda nervioso preocupado desesperado enfermo medio mismito casi apenas nunca nadie además
  finalmente actualmente normalmente supuestamente cuento cuenta cuéntame comentaron hablan
  recomienda conviene exacto lado rato vez vale funciona funcionan significa mencione menciona
  describa ejemplo legalmente hi hello hey please thanks thank tell know want need get getting got
  make making made go going help explain use allowed possible true really now today yesterday
  heard said says give given happens happen happened like best good way become able question
  during someone actually currently recently exactly mean means think wondering sure safe okay
  required mandatory legally name example describe kind thing things lot`;

export const LEXICON: Lexicon = {
  shorthand: {
    q: 'que',
    k: 'que',
    ke: 'que',
    qe: 'que',
    pa: 'para',
    pal: 'para',
    x: 'por',
    xq: 'porque',
    pq: 'porque',
    xa: 'para',
    tb: 'también',
    tmb: 'también',
    dnd: 'donde',
    cdo: 'cuando',
    qdo: 'cuando',
    cto: 'cuanto',
    qto: 'cuanto',
    cnto: 'cuanto',
    ta: 'esta',
    toy: 'estoy',
    na: 'nada',
    ai: 'hay',
    ay: 'hay',
    tngo: 'tengo',
    pued: 'puedo',
    xfa: 'porfa',
    num: 'número',
    nro: 'número',
    cn: 'con',
    ase: 'hace',
    ago: 'hago',
    aser: 'hacer',
    yebar: 'llevar',
  },
  synonyms: [...EVERYDAY_WORDS, ...LEGAL_WORDS, ...KITCHEN_WORDS],
  grammar: { es: SPANISH_GRAMMAR, en: ENGLISH_GRAMMAR },
  chatter: CHATTER,
  strong:
    'i220a, i94, foia, lmd, obamacare, webex, acis, advance parole, reunificación, dviajeros, detenido, bisabuelo, mudanza, antecedentes, sofrito, congrí, tostones, ropa vieja, vaca frita, ajiaco, natilla, croquetas, fricasé, fufú, arroz con leche, arroz con pollo, naranja agria, vino seco, leche condensada, leche evaporada, bijol, no acompañado, notario, chícharos, flan, picadillo',
  weak: 'abuelo, sustituir, tipo, página, solicitar, cuándo, llevar, sacar, consultar, año, mes, día, ley, entrar, salir, nuevo, antes, después, número, caso, documentos, vigente, esperar, vivir, cocinar, preparar, afecta, mismo, rápido, fácil, primer, próximo, volver, tiempo, toca, buscar, padre, hijo, familia, paso, llenar, cambiar, avisar, estado, fecha, mejor',
  background:
    'cuba, eeuu, país, inmigración, receta, hermano, hermana, primo, tío, tía, sobrino, suegra, cuñado, vecino, vecina, novio, novia, señor, señora, cousin, friend, sister, miami, hialeah, tampa, houston, florida, texas, habana, santiago, casa, apartamento, noche, bodega, semana, week, last, mañana, facebook, tiktok, whatsapp, tradicional, casero, auténtico, criollo, traditional, authentic, truco, secreto, urgente',
};
