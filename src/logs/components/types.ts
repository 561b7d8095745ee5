import type { Control } from "react-hook-form";

import type { Team } from "@/records";
import type { Sport } from "@/sports";

import type { FilledLog, LogForm } from "../form";

export type LogControl = Control<LogForm, unknown, FilledLog>;

export type LogFieldsProps = { control: LogControl; sport: Sport; team: Team };
