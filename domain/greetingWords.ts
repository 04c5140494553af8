// Lower case, with no full stops or apostrophes.

const setOf = (words: string) => new Set(words.trim().split(/\s+/));

export const SHORT_TITLES = setOf(`
  dr dra prof mr mrs ms mx rev fr sr sra srta capt col lt sgt cllr dott
`);

/** These go with the given name: Sir Ian. */
export const GIVEN_NAME_TITLES = setOf('sir dame doña');

export const FULL_TITLES = setOf(`
  doctor professor miss mister reverend father pastor rabbi imam judge captain
  colonel sergeant councillor herr frau madame monsieur mme señor señora
`);

export const SURNAME_PARTICLES = setOf(`
  van von der den ter ten de del della di da dos das du la le al el bin ibn st
`);

/** A name that starts with one of these is greeted whole. */
export const FAMILY_NAMES_SAID_FIRST = setOf(`
  wang li zhang liu chen yang huang zhao wu zhou xu wong park choi
  sato suzuki takahashi tanaka watanabe nguyen nguyễn tran trần pham phạm lê
`);

/** In capitals these would otherwise pass for initials, as in "LI Wei". */
export const TWO_LETTER_SURNAMES = setOf('li wu xu yu lu hu ma ho he ng le vu');

/** The words before one of these belong to it: "Warehouse Manager", "Acme Ltd". */
export const JOBS = setOf(`
  manager director engineer developer designer analyst architect scientist lead
  leader officer partner specialist coordinator consultant supervisor assistant
  associate executive advisor adviser administrator accountant owner president
  teacher nurse chef editor producer researcher technician representative mgr
  person lady woman
`);
export const GROUPS = setOf(`
  team panel board committee department dept staff office inc ltd llc llp plc
  gmbh corp company group studio labs agency bank hospital school university
  college council recruitment consulting technologies systems solutions
`);

/** A name may follow one of these or a job: "recruiter Sam", "maybe Sam". */
export const LEAD_INS = setOf(`
  recruiter interviewer founder cofounder co-founder boss headteacher chair
  principal hr ceo cto cfo coo cio cmo cpo pm sister
  called named with maybe probably think was is hi hello dear
`);

/** At the end of a name these are surnames, though they are listed below. */
export const ALSO_SURNAMES = setOf('head sales senior main call no man he');

/** These are names too, and articles only before a word that is none. */
export const ALSO_NAMES = setOf('a an my guy');

export const SUFFIXES = setOf(`
  jr sr jnr snr ii iii iv esq obe mbe phd dphil edd psyd jd mba msc bsc cpa cfa
  pmp md mbbs mph dds dvm rn bsn facs frcs frcp mrcp
`);

/** These join a name to what is said of it: "Tom from Sales". */
export const LINKING_WORDS = setOf('the from at in on for of via or who');

export const OTHER_NON_NAMES = setOf(`
  head chief senior junior vice deputy assoc asst managing acting interim vp svp
  evp general global regional main internal external campus graduate future new

  hiring talent acquisition recruiting people human resources engineering product
  design sales marketing finance operations ops legal research development
  technical tech software data ux ui qa it customer business

  not no i he she they his her their some one two three four five several various
  multiple few other another both

  unknown none nobody null nil unsure dunno idk tbc tbd tba forgot forgotten
  forget dont didnt cant cannot couldnt wasnt did never someone somebody
  something name anonymous colleague bloke man men women girl guys etc
  interview phone video call screen online automated
`);
