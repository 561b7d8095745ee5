export const EXAMPLES = [
  { kind: "A weekly game", text: "Wednesdays at 9:15 pm vs Otters for 8 weeks" },
  { kind: "Two nights a week", text: "Tue/Thu 6:30pm vs Hawks at Riverside Park, 10 games" },
  { kind: "A rotation", text: "Sundays at 10am rotating Otters, Hawks and Bears for 9 weeks" },
  { kind: "Doubleheaders", text: "Every other Monday at 6:30 and 7:45 pm vs TBD for 12 weeks" },
  { kind: "One game", text: "Tomorrow at 7pm vs Bears" },
] as const;
