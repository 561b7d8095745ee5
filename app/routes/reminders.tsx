import { RemindersScreen } from "@/reminders/components";

export const reminderRoutes = {
  Reminders: { screen: RemindersScreen, linking: "reminders" },
};
