import type { Topic } from '@domain/news/story';

/**
 * Terms are lower case with no accents. A final * matches any ending, _ joins the words of a
 * phrase, and plurals match by themselves. The longest term wins: "banco_de_sangre" is not a bank.
 */
interface Vocabulary {
  /** Whole names of outlets' sections, in an address or a category. */
  sections: string;
  /** Terms that settle the topic nearly alone. */
  telling: string;
  /** Terms that only lean towards it. */
  leaning: string;
}

export const VOCABULARY: Record<Topic, Vocabulary> = {
  politics: {
    sections: `politica politics derechos_humanos human_rights represion presos_politicos oposicion
      gobierno elecciones diplomacia cuba_eeuu cuba_ee_uu cuba_usa`,
    telling: `eleccion electoral electo votacion comicios urna referendo referendum plebiscito
      parlament* diputad* senado senador* congresista asamblea_nacional consejo_de_estado
      buro_politico partido_comunista pcc comunis* socialismo castris* chavis* sandinis* fascis*
      dictad* regimen oficialis* oposicion opositor* disiden* activista preso_politico
      presos_politicos presa_politica prisioneros_politicos represi* represor* reprim* censur*
      derechos_humanos seguridad_del_estado huelga_de_hambre amnistia indult* excarcel* sedicion
      11j 11_de_julio protesta manifestante cacerolazo democra* republicano constitucion soberania
      canciller* diplomac* diplomatic* embajador* sancion bloqueo embargo helms_burton injerenc*
      imperialis* antimperialis* subversi* golpe_de_estado golpis* magnicidio terroris* geopolit*
      casa_blanca departamento_de_estado kremlin pentagono otan onu oea celac cidh usaid cia
      naciones_unidas anticuban* contrarrevoluc* desestabiliz* mercenario espionaje espia
      libertad_de_prensa libertad_de_expresion ultraderech* neoliberal* politico
      election parliament senat* dictator* regime dissident political repression human_rights
      sanction diplomat* protest protester`,
    leaning: `politica gobierno gobern* gubernamental president* vicepresident* expresident*
      mandatari* ministro ministra funcionario alcalde* congreso partido candidat* voto vota votar
      ley decreto legisla* reforma tratado cumbre relaciones exteriores embajada declaracion
      diaz_canel castro fidel raul marrero trump biden obama rubio maduro putin zelenski lula milei
      petro sheinbaum obrador ortega bukele bolsonaro netanyahu xi_jinping psoe pp vox
      eeuu ee_uu estados_unidos washington rusia ucrania venezuela nicaragua israel gaza iran
      union_europea ue militar* ejercito guerra misil bombarde* revolucion* patria izquierda derecha
      libertad exilio manifestacion denunci* condena rechaz* exig* solidaridad detencion arrest*
      fiscalia tribunal_supremo corte_suprema propaganda
      pueblo nacion lucha resist* defend* defensa aliado enemigo conflicto dialogo amenaza ataque
      atentado agresion intervencion mediatic* desinform* manipula* odio discurso respaldo apoyo
      lider poder paz ideolog* capitalis* colonial* frente_amplio acuerdo negociacion
      government minister congress law war military freedom revolution`,
  },
  society: {
    sections: `sociedad society salud health sanidad educacion education migracion inmigracion
      migration sucesos deporte deportes sports ciencia science medio_ambiente medioambiente
      environment clima el_tiempo comunidad religion genero vivienda transporte tecnologia`,
    telling: `hospital* policlinic* medicamento farmacia paciente enferm* dengue oropouche
      chikungun* epidemi* brote virus cancer vacun* salud sanitari* cirug* trasplante
      banco_de_sangre escuela escolar* maestro maestra estudiant* alumno universi* educa* docente
      huracan* ciclon* tormenta inundacion* lluvia sismo terremoto tornado sequia frente_frio
      meteorolog* damnificado evacua* derrumb* incendio accidente naufrag* atropell* choque colision
      feminicid* homicid* robo roban ladron* asalt* estafa* desaparecid* apunal* violencia abuso
      droga balsero migrante emigrante inmigrante deporta* parole asilo uscis i_220a ice visa
      reunificacion guardia_costera vecino vecina barrio vivienda albergue basura* vertedero
      acueducto agua_potable abasto ancian* adultos_mayores abuelo abuela envejec* natalidad
      embaraz* infan* adolescente nino nina discapacidad lgbt* racismo iglesia religios* santeria
      beisbol pelotero futbol* boxe* atleta olimpi* deport* voleibol serie_nacional grandes_ligas
      liga_elite mlb ajedre* animal mascota contaminacion medio_ambiente climatic* receta
      health school student hurricane earthquake flood* migrant neighbor* housing baseball elderly`,
    leaning: `apagon agua medico medica doctor* covid familia* madre padre hijo hija mujer hombre
      joven menor bebe persona gente poblacion comunidad comunitari* social sociedad hogar casa
      edificio calle vida muere murio muert* fallec* herido lesionado victima rescat* asesin*
      policia* minint crimen delito carcel* transporte guagua omnibus tren pasajero carretera cola
      tramite pasaporte frontera migra* emigra* inmigra* donativo donacion voluntari* recuperacion
      afectado cientific* ciencia internet cocina comida sabor hambre pobreza liga equipo campeon*
      medalla torneo juego calor playa profesor* cuidado servicio burocra* papa_francisco papa_leon
      yuca malanga platano frijol postre plato
      family women children people life water blackout doctor police`,
  },
  economy: {
    sections: `economia economy negocios business finanzas finance mercados empresas dinero turismo
      tourism energia agricultura emprendimiento tasa_de_cambio mipymes`,
    telling: `econom* macroeconom* inflacion* precio dolar dolariza* euro mlc divisa moneda monetari*
      cambiari* tasa_de_cambio devalua* cadeca remesa banco bancari* banca financi* finanza credito
      hipotec* deuda deficit pib recesion presupuest* impuesto tributari* onat arancel* salari*
      pension mercado bolsa ibex inversion* inversor* empresa empresarial* mipyme pyme cuentaprop*
      cuenta_propia sector_privado emprend* negocio cooperativa comerci* export* importacion
      importad* zafra azucar* cosecha agricol* agricult* agropecuari* ganader* tabac* niquel mineria
      industria* fabrica turis* hotel* crucero aerolinea combustible petrol* gasolina diesel crudo
      termoelectric* union_electrica sistema_electrico mw megavatio fotovoltaic* energ* gaesa
      tarifa criptomoneda bitcoin fihav zona_especial mayorista minorista desabastec* encarec*
      price inflation dollar currency remittance bank market business* trade tourism investment
      fuel oil wage tax private_sector`,
    leaning: `peso cup dinero efectivo tarjeta cajero pago pagar cobr* cuesta costo coste caro
      barato millon sueldo jubila* empleo desempleo laboral* trabajador* venta vend* compra* tienda
      produc* consum* escasez oferta tasa ingreso ganancia beneficio crecimiento aduana etecsa
      alimento arroz cafe huevo carne campesino electric* generacion solar gas planta
      puerto vuelo cliente contrato compania sector desarrollo tonelada acapara* revendedor*
      ilegalidad inspector* fed fmi money cost shortage farm* sale`,
  },
  culture: {
    sections: `cultura culture arte artes arts musica music cine film literatura libros books teatro
      danza artes_visuales entretenimiento entertainment farandula espectaculos television`,
    telling: `cultur* arte artist* artesan* music* cantante cantautor* cancion* concierto album
      disco discograf* videoclip orquesta sinfoni* opera coro trova* bolero rumba salsa timba jazz
      reguet* reggaet* rapero repartero danzon pianista guitarr* compositor* grammy cubadisco
      cine cineasta cinemat* pelicula filme documental cortometraje largometraje actor actriz
      actrices icaic goya premios_oscar telenovela teatr* dramaturg* ballet danza bailar* coreograf*
      libro novela novelista poeta poesia poema poemario poetic* escritor* litera* narrador*
      ensayista biblioteca pintor* pintura escult* mural museo galeria bienal festival carnaval
      parranda folclor* uneac casa_de_las_americas humorista comediante caricatur* fotografo
      lezama carpentier padura guillen loynaz neruda lorca hemingway cervantes garcia_marquez
      silvio_rodriguez pablo_milanes celia_cruz benny_more van_van alicia_alonso lecuona
      art film movie singer song concert book novel poet* writer theater dance museum painter`,
    leaning: `estren* exposicion premio homenaje obra autor autora escena gira baile banda
      cuento lectura lector editorial edicion revista patrimonio fotografia serie
      netflix humor espectaculo personaje creador* legado aniversario centenario
      exhibition award heritage`,
  },
};

export const COUNTRIES =
  /\b(cuba|america|europa|espana|mexico|brasil|argentina|colombia|chile|peru|bolivia|ecuador|haiti|china|francia|alemania|reino unido|siria|palestina)\b/;
