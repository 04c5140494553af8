// Regular expressions over folded text: lower case, with no accents.

const NUMBER =
  '(?:\\d[\\d.,]*k?|(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ies)|(?:a|one|two) hundred)';
const ROUGHLY = '(?:(?:about|around|at least|roughly|over|the|low|mid|high) )*';

/** Whole words and phrases. */
export const SENSITIVE_PHRASES = [
  // Pay
  'salar(?:y|ies|ied)|wages?|remuneration|compensation|stipend|comp|ote|ctc|lpa',
  'pay|pay(?:check|cheque|rise|cut)s?|(?:under|over)paid|six figures|i earn|(?:low|mid|high) \\d0s',
  "(?:i'm|i am|i was|be|get|getting|being|currently|better|well|poorly) paid",
  '(?:job|role|position|post|it) pays|pay(?:s|ing) (?:me|more|less|better)',
  'bonus(?:es)?|equity|(?:stock|share) options|rsus?|vesting|per annum',
  'commission (?:structure|plan|rate|split)|(?:on|plus|uncapped) commission',
  '(?:day|daily|hourly|contract) rate|a raise|(?:benefits|relocation|total) package',
  'my (?:current |expected )?(?:rate|base|package|earnings|income|minimum|asking price)',
  '(?:about|more|the|on|discussed) money',
  `(?:i'd|would|will|i'll|could|willing to|happy to) (?:take|accept|sign for) ${ROUGHLY}${NUMBER}`,
  `(?:(?:ask|look|hop|settl)\\w* for|come down to|i (?:earn|make|want|expect)|i'm on|currently on|(?:floor|my number) is|i said) ${ROUGHLY}${NUMBER}`,
  // Other offers
  'offer|counteroffers?|offers (?:from|elsewhere|on the table|in hand|pending)',
  '(?:other|competing|rival|job|counter|my|two|three|both|few|several|multiple|have|hold|holding|got|received|weighing|of|\\d) offers',
  '(?:been|was|were|got|being) offered|offer(?:ed|ing) (?:me|more|(?:an?|the) (?:job|role|position))',
  "(?:also|i'm|i am|currently|still) (?:interviewing|in talks)|(?:interview|appl|round|stage|job|role)\\w* (?:elsewhere|somewhere else)",
  'another (?:company|employer|firm)|competing process',
  'other (?:interviews|job applications|opportunities|employers)|my (?:backup|fallback|second choice)',
  '(?:interview\\w*|talking|speaking|process|rounds?|stages?) (?:with|at|to) (?:(?:an)?other (?:compan|firm|employer|agenc|startup)\\w*|a rival|a competitor)',
  // Spanish and Portuguese
  'salari(?:os?|al|ales|ais|ale|aux)|sueldos?|remunera(?:cion|cao|zione)|retribu(?:cion|zione)|brutos',
  'firmaria|aceptaria|aceitaria|(?:otras?|outras?|contra) ?(?:ofertas?|propuestas?|propostas?)',
  '(?:ofertas?|propostas?) (?:de (?:trabajo|empleo|emprego|trabalho|otra|outra)|laboral\\w*)',
  '(?:tengo|tenho|recibi|recibido|recebi|hecho) (?:una|uma) (?:oferta|proposta)|me (?:han? )?ofe?rec\\w+',
  // French and Italian
  'salaires?|pretentions|stipendi\\w*|ral|(?:autres?|altr[ae]) (?:offres?|propositions?|offert[ae])',
  "offres? (?:d'emploi|d'embauche|concurrente)|offert[ae] di lavoro|(?:j'ai|recu|ho|ricevuto) (?:une offre|un'offerta)",
  // German, Dutch and the Nordic languages
  '(?:jahres|wunsch|brutto|einstiegs|grund|monats)?gehalt(?:s\\w*)?|vergutung\\w*|(?:stunden)?lohn',
  '(?:ander|weiter|zweit)e\\w? angebot\\w*|(?:job|stellen|gegen|konkurrenz)angebot\\w*|angebot von',
  'salaris\\w*|loon|ander aanbod|aanbod van|lon|lonen|loneansprak|løn(?:n?en|n)?',
  // Polish, Turkish, Indonesian and Vietnamese
  'wynagrodzeni\\w+|pensj\\w+|zarobk\\w+|inn\\w+ ofert\\w*|ofert\\w* pracy',
  'maas(?:ı\\p{L}*)?|(?:is|baska bir) teklif\\w*|gaji\\w*|tawaran (?:kerja|lain)|(?:muc|tien) luong',
];

/** Matched anywhere, since these scripts inflect or leave no space between words. */
export const SENSITIVE_STEMS = [
  'зарплат|заработн|заробітн|(?<!\\p{L})оклад|офф?ер|друг\\p{L}+ предложени|предложени\\p{L}+ (?:о работе|от)',
  '薪|工资|工資|待遇|报酬|報酬|奖金|獎金|期权|录用通知|錄取通知',
  '給料|給与|年収|年俸|月給|時給|賞与|ボーナス|内定|オファー|他社の?(?:選考|面接)',
  '연봉|급여|월급|오퍼(?!레이)|입사 제안',
  'เงินเดือน|ค่าจ้าง|ค่าตอบแทน|ข้อเสนองาน',
  'راتب|رواتب|عرض عمل|عرض آخر|משכורת|שכר|הצעת עבודה',
  'वेतन|सैलरी|तनख्वाह|ऑफर',
];

/** Uses of those same words that are about the work. */
export const HARMLESS_PHRASES = [
  '(?:apple|google|samsung|amazon) pay|pay (?:per \\w+|as you go|later|gap|off|down)',
  'pay(?:s|ing)? (?:\\w+ )?attention|(?:customers|users|clients|guests|patients|tenants) (?:can |to )?pay',
  "(?:procure|willingness) to pay|workers'? comp(?:ensation)?|compensation claims?|comp sci",
  '(?:backlash|temperature|thermal|motion|lag|error) compensation|money (?:laundering|transfers?)',
  '(?:private|brand|health|home|racial|gender|diversity,?) equity|equity (?:research|markets?|trading|derivatives|funds?|and inclusion)',
  '(?:you|they|we|to|will|can|could|would|might)(?: also| now)? offer(?! (?:me|more|less|\\d))|on offer',
  '(?:special|promotional|introductory|product|service|loyalty|retail|food|customer|curriculum) offer',
  'my backup (?:strategy|scripts?|design|and)',
  `${NUMBER} ?(?:%|percent)`,
  `${NUMBER}(?: \\w+)? (?:minutes|hours|days|weeks|months|years|references|referees|examples|samples|ideas|people|engineers)`,
];

export const SUMS_OF_MONEY = [
  '\\p{Sc} ?\\d|\\d ?k? ?\\p{Sc}|\\d ?[万萬만]? ?[円元원]',
  '\\b(?:usd|eur|gbp|chf|inr|rs\\.?) ?\\d',
  '(?<![a-z])(?:dollars|pounds|euros?|quid|bucks|dolares|pesos|reais|rupees|lakhs?)\\b|рубл',
  `${NUMBER}(?: \\w+)? ?(?:grand|usd|eur|gbp|chf|inr)\\b`,
  `${NUMBER}(?: an? | per |/)(?:hour|hr|day|month|year|yr)`,
  // Thousands of nothing in particular, unlike "50k users".
  '(?:\\d ?k|\\d[,. ]?000|thousand| mil)(?=$|[.,;)](?!\\d)| (?:a|per|al|base|plus|or|to|but|and|is|was|would|minimum|for)\\b)',
];

/** What a sum can be about, other than the user's pay. */
export const BUSINESS_WORDS = [
  'sav(?:e|ed|ing|ings)|costs?|revenue|turnover|sales|profits?|arr|quota|pipeline|deals?|spend',
  'funding|fundrais\\w+|grants?|series [a-e]|projects?|programmes?|campaigns?|portfolio|pricing|fraud',
  '(?:manag\\w+|ran|running|own\\w*) .*budget|(?:marketing|capital|retrofit|media) budget',
  'ahorr\\w+|ventas|vendas|proyectos?|projet\\w*|economi\\w+|umsatz|kosten|projekt\\w*',
];

/** Beside a sum these outweigh a business word, as in "the sales role is $80k". */
export const BARGAINING_WORDS = [
  'role|job|position|base|band|range|ask(?:ed|ing)? for|looking for|expect\\w*|want|accept|take|earn\\w*',
];
