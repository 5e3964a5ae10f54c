// Address vocabulary in English, Spanish, German and French, written as foldWord returns it.

function parseExpansions(text: string): Map<string, string[]> {
  return new Map(
    text
      .trim()
      .split(/\s+/)
      .map(pair => {
        const [abbreviation = '', ...expansions] = pair.split(/[=,]/);
        return [abbreviation, expansions];
      }),
  );
}

/** What a typed word may stand for. */
export const EXPANSIONS = parseExpansions(`
  st=street,saint,sankt str=strasse,street ave=avenue av=avenue,avenida avda=avenida blvd=boulevard bd=boulevard
  rd=road dr=drive,doctor ln=lane ct=court pl=place,plaza,platz sq=square ter=terrace terr=terrace hwy=highway
  pkwy=parkway cir=circle aly=alley cres=crescent cl=close,calle c=calle plz=plaza pza=plaza wy=way trl=trail
  expy=expressway fwy=freeway gdns=gardens pk=park hts=heights ctr=center centre=center center=centre stn=station
  hbf=hauptbahnhof bhf=bahnhof mt=mount ft=fort ste=sainte sta=santa,station jr=junior saint=st sankt=st
  n=north s=south e=east w=west ne=northeast nw=northwest se=southeast sw=southwest
  first=1st second=2nd third=3rd fourth=4th fifth=5th sixth=6th seventh=7th eighth=8th ninth=9th tenth=10th
  eleventh=11th twelfth=12th 1st=first 2nd=second 3rd=third 4th=fourth 5th=fifth 6th=sixth 7th=seventh 8th=eighth
  9th=ninth 10th=tenth 11th=eleventh 12th=twelfth
`);

/** Abbreviations that the map data itself uses before a name, as in "St. Louis". */
export const TITLE_EXPANSIONS = parseExpansions('st=saint ste=sainte mt=mount ft=fort dr=doctor');

/** Words that people leave out at the start or the end of a name. */
export const GENERIC_WORDS = new Set(
  `street avenue boulevard road drive lane court place square terrace highway parkway circle alley crescent close way
  trail row loop north south east west northeast northwest southeast southwest district station city the
  calle avenida paseo plaza carrer strasse weg platz allee rue de del la des du`.split(/\s+/),
);

/** Words between the two streets of an intersection. */
export const CONNECTOR_WORDS = new Set(['and', 'at', 'x', 'y', 'con', 'esquina', 'und', 'ecke', 'et']);

export const UNIT_WORDS =
  'apt apartment apto unit suite ste flat floor fl room rm piso depto dpto whg wohnung og'.split(' ');
