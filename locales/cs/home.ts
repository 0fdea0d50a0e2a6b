export const home = {
  greeting: { morning: "Dobré ráno", day: "Dobrý den", evening: "Dobrý večer" },
  actions: { insure: "Pojistit", addPolicy: "Přidat pojistku", update: "Upravit údaje" },
};
