/**
 * Obscenities and slurs, in the pattern syntax of `obscenity`: "|" is the edge of a word and
 * "[s]" is optional. Write them in lower case, with ñ and with no accents.
 *
 * Political insults (dictador, esbirro, gusano, chivato, ciberclaria) are opinion and don't belong
 * here. Nor do words with an everyday meaning (papaya, bollo, pájaro, tarro, templar, coger).
 */
export const RUDE_SPANISH = [
  // Cuba
  '|[re]pinga[s]|',
  '|pingon[a][es]|',
  '|pingu[d]o[s]|',
  '|comepinga',
  '|mamapinga',
  '|chupapinga',
  '|car[ad]epinga',
  '|[de][la]pinga|',
  '|empinga[d][o][a][s]|',
  '|despinga',
  '|[re]singa[d][o][a][s]|',
  '|[re]singa[r][te][se][la][lo][n]|',
  '|[re]singando',
  '|[re]singue[n]|',
  '|singon[a][es]|',
  '|morronga[s]|',
  '|mamalon[a][e][s]|',
  '|tarru[d]o[s]|',
  '|bugarron[es]|',
  '|tortillera[s]|',
  // Wherever Spanish is spoken
  '|[come][de][la]mierd',
  '|puta[s]|',
  '|reputa madre|',
  '|puto[s]|',
  '|putica[s]|',
  '|putita[s]|',
  '|putisim',
  '|hij[o][a][s][u][d][e][la][gran]puta',
  '|j[o][u]eputa',
  '|putamadre|',
  '|hij?[s] de perra|',
  '|hd[l][g]p[s]|',
  '|[re]coño[s]|',
  '|coñoe[tu]madre|',
  '|[re]cojon[e][s]|',
  '|encojona',
  '|culo[s]|',
  '|lameculo',
  '|hueleculo',
  '|maricon',
  '|marica[s]|',
  '|cabron[a][e][s]|',
  '|pendej',
  '|verga[s]|',
  '|malparid',
  '|mamahuevo',
  '|mamaguevo',
  '|mamamela|',
  '|chupamela|',
  '|gilipolla',
  '|chinga[d][a][o][r][s]|',
  '|follar[te][la][me]|',
  '|me cago en|',
  '|jodete|',
  '|vete [al][pal][para el] carajo|',
  '|sudaca[s]|',
  '|negrata[s]|',
];

/** The library's English list is no use here: it takes "negro", "artesanal" and "Kike" for slurs. */
export const RUDE_ENGLISH = [
  '|[mother]fuck[er][ed][ing][in][s]|',
  '|[bull]shit[y][s]|',
  '|bitch[es]|',
  '|asshole[s]|',
  '|cunt[s]|',
  '|whore[s]|',
  '|slut[s]|',
  '|cocksucker',
  '|dickhead',
];

/** Told from "Níger" and "fagot" by their double letter alone. */
export const RUDE_WHEN_DOUBLED = ['|nigger[s]|', '|nigga[s]|', '|faggot[s]|'];
