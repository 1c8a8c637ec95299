import { parse } from "papaparse";

import { buildCheckIn, buildEntry, buildStoolLog } from "@test/helpers/builders";

import { formatJournalCsv } from "./journalCsv";

const formatCsv = (records) =>
  formatJournalCsv({ entries: [], stoolLogs: [], checkIns: [], ...records });
const exportRows = (records) => parse(formatCsv(records), { header: true }).data;

it("writes a byte order mark, a header and one row per record", () => {
  const csv = formatCsv({
    entries: [buildEntry({ fiberG: 4.4, count: 1.5, brand: "Crème & Co" })],
    stoolLogs: [buildStoolLog()],
    checkIns: [buildCheckIn({ gas: 0, note: "fine" })],
  });

  expect(csv.split("\r\n")).toEqual([
    "\uFEFFdate,type,slot,name,brand,serving,count,fiber_g,time,bristol_type,gas,bloating,energy,comfort_score,note",
    "2027-01-09,food,lunch,Barley salad,Crème & Co,1 cup,1.5,6.6,,,,,,,",
    "2027-01-09,stool,,,,,,,08:10,4,,,,,",
    "2027-01-09,check-in,,,,,,,,,0,2,2,67,fine",
  ]);
});

it("orders rows by date, then by slot", () => {
  const rows = exportRows({
    entries: [buildEntry({ slot: "dinner" }), buildEntry({ slot: "breakfast" })],
    checkIns: [buildCheckIn({ date: "2027-01-08" })],
  });

  expect(rows.map((row) => row.slot || row.type)).toEqual(["check-in", "breakfast", "dinner"]);
});

it("leaves unknown fiber blank, unlike 0", () => {
  const rows = exportRows({ entries: [buildEntry({ fiberG: null }), buildEntry({ fiberG: 0 })] });

  expect(rows.map((row) => row.fiber_g)).toEqual(["", "0"]);
});

it("gives a stool the time of the place where it was logged", () => {
  const stoolLog = buildStoolLog({ at: "2027-01-10T04:30:00.000Z", utcOffsetMinutes: -300 });

  expect(exportRows({ stoolLogs: [stoolLog] })).toMatchObject([
    { date: "2027-01-09", time: "23:30" },
  ]);
});

it("keeps a note with commas, quotes and line breaks in one cell", () => {
  const note = 'beans, "lots"\nthen a walk';

  expect(exportRows({ checkIns: [buildCheckIn({ note })] })).toMatchObject([{ note }]);
});

it.each(["=1+1", "- bloated", "+2 coffees", "@home", "- gas\n- cramps", "\t=1"])(
  "marks %j as text",
  (note) => {
    expect(exportRows({ checkIns: [buildCheckIn({ note })] })[0].note).toBe(`'${note}`);
  },
);
