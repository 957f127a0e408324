export const REPORT_TEXT = {
  title: "A question about my pay",
  linesHeading: "The figures",
  termsHeading: "The pay terms I used",
  disclaimer:
    "Prepared with Chairtally. This is a mathematical comparison of figures provided by the sender. It is not a legal finding, and it is not legal, tax or other professional advice.",
};
