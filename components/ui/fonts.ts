// Phones have Inter built in, through the expo-font plugin in app.json.
export {};
