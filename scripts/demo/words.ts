// What an invented health and safety practice is made of.

const list = (text: string): string[] => text.split(/,\s+/);

export const FIRMS =
  list(`Alder, Brightwell, Castellan, Dunmore, Élan, Fairhaven, Granby, Halvorsen, Ironbridge,
  Juniper, Kestrel, Lindqvist, Marlowe, Northgate, Oakhurst, Pemberton, Quayside, Redfern, Stonebrook, Thornton,
  Upland, Vantage, Westmere, Yarrow, Zielinski, Ashgrove, Bergström, Côté, Delacroix, Eastwick, Foxley, Greyfriars,
  Hartmann, Inverlea, Jasper, Kingsmead, Larkfield, Müller, Novák, Orchard, Peña, Rosewood, Saltmarsh, Tidewater,
  Underhill, Verdant, Whitlock, Amberley, Blackthorn, Copperfield, Driftwood, Elmstead, Fenwick, Goldcrest,
  Highmoor, Ivybridge, Kowalczyk, Longacre, Millbrook, Netherby, Otterburn`);

export const TRADES =
  list(`Foods, Logistics, Joinery, Care Home, Motors, Bakery, Plastics, Print Works, Brewery,
  Metalworks, Hotel, Laboratories, Recycling, Cold Storage, Academy, Construction, Textiles`);

export const TOWNS =
  list(`Leeds, Sheffield, York, Derby, Bristol, Carlisle, Norwich, Exeter, Lincoln, Chester,
  Durham, Preston`);

export const STREETS = list(`Canal Road, Mill Lane, Foundry Street, Station Approach, Harbour Way, Kiln Close,
  Tannery Row, Orchard Park`);

export const PEOPLE = list(`Amara Okafor, Ben Whitaker, Chloé Martin, Daniel Reyes, Elif Yılmaz, Farid Haddad,
  Grace Lin, Henrik Dahl, Ines Duarte, Jonas Weber, Katie Doyle, Luca Romano, Maya Patel, Noah Fischer,
  Olga Petrenko, Priya Nair, Rhys Morgan, Sofia Álvarez, Tomasz Nowak, Yuki Tanaka`);

export const INSPECTIONS = list(`Annual safety audit, Fire risk assessment, Quarterly walk-through,
  Machinery safety check, Workplace inspection, Hazardous substances review`);

export const PLACES = list(`Loading bay, Workshop, Plant room, Goods-in, Warehouse aisle 4, Packing hall,
  Dispatch, Maintenance store`);

export const DOCUMENTS = list(`Fire safety certificate, Liability insurance, Electrical installation report,
  Emergency plan, Asbestos register, Water hygiene assessment, Waste carrier licence, Gas safety record`);

export const DEVICES = list(`Forklift, Fire alarm panel, Air compressor, Goods lift, Emergency lighting,
  Extraction unit, Steam boiler, Defibrillator`);

export const QUALIFICATIONS = list(`First aid at work, Forklift licence, Fire warden, Working at height,
  Food hygiene level 2, Confined spaces`);

export const FOLLOW_UP_NOTES = list(`Checked on site., Photo received from the site manager.,
  Contractor's invoice seen., Confirmed by phone.`);

export const SCENES = ['extinguisher', 'exit', 'cabinet', 'racking', 'drums', 'ladder'] as const;
export type Scene = (typeof SCENES)[number];

/** Severity from 0 to 2, what was found, the corrective action, and the picture that goes with it. */
export const DEFECTS: readonly (readonly [number, string, string, Scene?])[] = [
  [2, 'Fire exit blocked by pallets', 'Clear the route and mark a keep-clear zone.', 'exit'],
  [2, 'Live terminals exposed in distribution board', 'Isolate and fit blanking plates.', 'cabinet'],
  [2, 'Racking upright bent by a forklift', 'Unload the bay and replace the upright.', 'racking'],
  [2, 'Guard missing on conveyor drive', 'Stop the line until the guard is refitted.'],
  [2, 'Solvent drums stored without a bund', 'Move the drums onto a spill pallet.', 'drums'],
  [1, 'Extinguisher past its service date', 'Have it serviced or replaced.', 'extinguisher'],
  [1, 'Ladder has a cracked rung', 'Take it out of use and replace it.', 'ladder'],
  [1, 'Fire door wedged open', 'Remove the wedge and fit a hold-open device.', 'exit'],
  [1, 'Chemical containers not labelled', 'Label them and file the data sheets.', 'drums'],
  [1, 'Switch cabinet left unlocked', 'Lock it and name a key holder.', 'cabinet'],
  [1, 'Pallets overhang the top beam', 'Restack and brief the drivers.', 'racking'],
  [1, 'Eye-wash bottles out of date', 'Replace them and add a monthly check.'],
  [0, 'Extinguisher sign faded', 'Fit a new photoluminescent sign.', 'extinguisher'],
  [0, 'Load notice missing from racking', 'Display the rated load at each aisle end.', 'racking'],
  [0, 'Ladder has no inspection tag', 'Inspect, tag and add it to the register.', 'ladder'],
  [0, 'Walkway markings worn', 'Repaint the pedestrian route.'],
  [0, 'First-aid kit incomplete', 'Restock against the contents list.'],
];
