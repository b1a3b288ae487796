import type { Tone } from "@/constants/theme";
import type { FieldReport } from "@/types/entities";

interface ReportTypeStyle {
  label: string;
  icon: string;
  tone: Tone;
  /** The placeholder of the report's text. */
  prompt: string;
}

export const FIELD_REPORT_TYPES = {
  market: {
    label: "Market",
    icon: "trending-up",
    tone: "info",
    prompt: "What are people buying or asking for?",
  },
  competitor: {
    label: "Competitor",
    icon: "flag-outline",
    tone: "accent",
    prompt: "Which brand, which offer, and at what price?",
  },
  stock: {
    label: "Stock",
    icon: "package-variant-closed",
    tone: "warning",
    prompt: "What is running out, piling up or about to expire?",
  },
  issue: {
    label: "Issue",
    icon: "alert-circle-outline",
    tone: "danger",
    prompt: "What went wrong, and what does the client need?",
  },
} as const satisfies Record<FieldReport["type"], ReportTypeStyle>;
