export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
];

// The multiple-choice questions of the Agreement form, by form field.
export const AGREEMENT_QUESTIONS = {
  payStyle: {
    label: "How are you paid?",
    choices: [
      {
        value: "commissionOnly",
        label: "Commission only",
        description: "A share of your service sales",
        icon: "scissors",
      },
      {
        value: "hourlyPlusCommission",
        label: "Hourly plus commission",
        description: "Both, added together",
        icon: "plus",
      },
      {
        value: "greaterOf",
        label: "The greater of the two",
        description: "Hourly or commission, whichever is more",
        icon: "scale",
      },
      {
        value: "hourlyOnly",
        label: "Hourly only",
        description: "A set rate for each hour",
        icon: "clock",
      },
    ],
  },
  tierMode: {
    label: "When you reach a higher tier",
    choices: [
      { value: "flat", label: "Its rate applies to all your services" },
      { value: "marginal", label: "Each tier pays its own rate" },
    ],
  },
  tierBasis: {
    label: "What picks your service tier?",
    choices: [
      { value: "sales", label: "Total service sales" },
      { value: "salesPerHour", label: "Service sales per hour worked" },
    ],
  },
  productFeeType: {
    label: "Product or backbar fee",
    isCompact: true,
    choices: [
      { value: "none", label: "No fee" },
      { value: "percent", label: "Percent of sales" },
      { value: "flatPerTicket", label: "Per ticket" },
      { value: "actual", label: "Actual cost" },
    ],
  },
  commissionBase: {
    label: "The fee comes off",
    choices: [
      { value: "serviceMinusFee", label: "Sales, before the split" },
      { value: "serviceThenFee", label: "Your share, after the split" },
    ],
  },
  tips: {
    label: "Do your tips come through payroll?",
    choices: [
      { value: "all", label: "Yes, card and cash tips" },
      { value: "cardOnly", label: "Only card tips" },
      { value: "none", label: "No, I get them separately" },
    ],
  },
  retailTierMode: {
    label: "When you reach a higher retail tier",
    choices: [
      { value: "flat", label: "Its rate applies to all your retail" },
      { value: "marginal", label: "Each retail tier pays its own rate" },
    ],
  },
  retailTierBasis: {
    label: "What picks your retail tier?",
    choices: [
      { value: "sales", label: "Total retail sales" },
      { value: "shareOfService", label: "Retail as a share of service sales" },
    ],
  },
  greaterOfCounts: {
    label: "Hourly pay is weighed against",
    choices: [
      { value: "service", label: "Service commission; retail is paid on top" },
      { value: "serviceAndRetail", label: "Service and retail commission together" },
    ],
  },
  window: {
    label: "Tiers and greater-of pay are settled",
    isCompact: true,
    choices: [
      { value: "period", label: "Each pay period" },
      { value: "week", label: "Each week" },
      { value: "day", label: "Each day" },
    ],
  },
  overtime: {
    label: "Overtime",
    choices: [
      { value: "none", label: "Not in my terms" },
      { value: "weekly", label: "Time and a half past 40 hours a week" },
    ],
  },
  workweekStart: {
    label: "Your workweek starts on",
    isCompact: true,
    choices: WEEKDAY_NAMES.map((label, value) => ({ value, label })),
  },
  drawMode: {
    label: "Draw",
    choices: [
      { value: "none", label: "No draw" },
      {
        value: "againstCommission",
        label: "Draw against commission",
        description: "You get at least the draw",
      },
      {
        value: "recoverable",
        label: "Draw that you pay back",
        description: "Later earnings repay a balance",
      },
    ],
  },
};
