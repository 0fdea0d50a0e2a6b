export const home = {
  greeting: { morning: "Good morning", day: "Good afternoon", evening: "Good evening" },
  actions: { insure: "Insure", addPolicy: "Add a policy", update: "Update figures" },
};
