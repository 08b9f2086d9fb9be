// The words that turn up in descriptors without naming a merchant. Phrases are written unspaced.
const setOf = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

/** Firms that bill for other merchants, and put their own name first. */
export const PROCESSORS = setOf(`paystack pstk flutterwave flw rave monnify interswitch isw
  quickteller remita opay palmpay moniepoint paga squad korapay seerbit paypal pp sq sqc square tst
  sp shopify stripe paddle fs fsprg fastspring 2co 2checkout sumup zettle iz dlo dlocal ebanx payu
  iyzico lemonsqueezy lemsqzy gumroad xsolla clickbank dri google`);

/** These are ordinary words or names too, so they are processors only before a star. */
export const STARRED_ONLY = setOf('rave squad square stripe paddle fs pp iz dri shopify');

export const COUNTRIES = setOf(`ng nga nig nigeria us usa gb gbr uk ie irl ireland nl nld se swe lu
  lux ee est za zaf ke gh sg sgp hk cn ae au aus fr es it ch cy lt ro tr br ca can de deu in
  al ak az ar co ct dc fl ga hi id il ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc nd
  oh ok or pa ri sc sd tn tx ut vt va wa wv wi wy on bc qc lang fcng`);

export const CITIES = setOf(`lagos abuja ikeja lekki ikoyi yaba surulere ajah apapa victoriaisland
  vi wuse garki ibadan kano kaduna enugu portharcourt benincity abeokuta ilorin jos owerri uyo
  calabar warri asaba onitsha akure accra nairobi johannesburg capetown london dublin cork
  amsterdam luxembourg stockholm tallinn berlin hamburg paris singapore hongkong dubai sydney
  toronto vancouver newyork sanfrancisco sanjose losangeles losgatos mountainview seattle austin
  chicago internet`);

/** A name ends at one of these. */
export const LEGAL_FORMS = setOf('ltd limited plc inc llc corp gmbh');

/** What is said of a charge, and legal forms that are short enough to be part of a name. */
export const FILLERS = setOf(`ab bv pty pte com www order ord inv
  invoice ref id no payment pymt pmt purchase bill billing subscription subscr sub membership
  renewal recurring monthly annual yearly plan premium pro basic trial trip ride pending temp hold
  auth help usd eur gbp ngn jan feb mar apr may jun jul aug sep oct nov dec mon tue wed thu fri
  sat sun`);

/** Kinds of business. None is a town, and none alone is a name. */
export const TRADES = setOf(`academy air airlines airways bakery bank bar barbers books boutique
  cafe channel church cinemas city clinic club college dental electric energy enterprises express
  farms fashion fitness foods grill gym hair hall health hospital hotel hotels house kitchen
  laundry logistics lounge mall market mart merchant motors pharmacy pizza radio restaurant salon
  school services shop spa store stores studio suites supermarket tech travel travels university
  ventures`);

/** A name cannot end in one of these: "University of Lagos" keeps its town. */
export const LINKS = setOf('of and the at de for');
