export interface Car {
  plate: string;
  make: string;
  model: string;
  category: string;
  dailyRate: number;
  /** Also listed on Getaround. */
  listed: boolean;
}

const car = (plate: string, name: string, category: string, dailyRate: number, listed = false): Car => {
  const [make = '', ...model] = name.split(' ');
  return { plate, make, model: model.join(' '), category, dailyRate, listed };
};

export const FLEET = {
  clio: car('FT-218-KD', 'Renault Clio V', 'City', 35, true),
  peugeot208: car('GA-472-PL', 'Peugeot 208', 'City', 37.5, true),
  c3: car('FW-905-BN', 'Citroën C3', 'City', 32.5, true),
  fiat500: car('GC-331-ZE', 'Fiat 500e', 'City', 40, true),
  yaris: car('GE-764-RM', 'Toyota Yaris Hybrid', 'City', 40),
  golf: car('FZ-127-HT', 'Volkswagen Golf', 'Compact', 47.5, true),
  megane: car('GH-580-CV', 'Renault Mégane E-Tech', 'Compact', 55),
  captur: car('GB-693-WS', 'Renault Captur', 'SUV', 50, true),
  peugeot3008: car('GJ-246-DF', 'Peugeot 3008', 'SUV', 65),
  duster: car('FV-859-LA', 'Dacia Duster', 'SUV', 45, true),
  mini: car('GK-014-MC', 'Mini Cooper Cabrio', 'Premium', 85),
  tesla: car('GL-738-TX', 'Tesla Model 3', 'Premium', 95),
  kangoo: car('FS-402-GJ', 'Renault Kangoo', 'Van', 42.5, true),
  trafic: car('FX-615-YB', 'Renault Trafic', 'Van', 70),
};

/** Listed on Getaround but never typed, so the import creates it. */
export const NEW_CAR = car('GM-927-AQ', 'Dacia Sandero', 'City', 30, true);
