export const DEMO_ACCOUNTS = {
  buyer: 'yasmine@perkade.example',
  owner: 'karim@perkade.example',
  staff: 'nour@perkade.example',
};
