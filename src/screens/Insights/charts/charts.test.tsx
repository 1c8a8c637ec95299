import { screen } from "@testing-library/react-native";

import { addDays } from "@/domain/dates";
import { buildCheckIn, buildEntry, buildStoolLog, TODAY } from "@test/helpers/builders";
import { renderInsights } from "@test/helpers/gutJournal";

function getMarks(testId) {
  return screen.getAllByTestId(testId, { includeHiddenElements: true });
}

/** Returns the origin of the view that positions `mark` in its `ChartFrame`. */
function getMarkOrigin(mark) {
  const { position, left, top } = mark.props.style ?? {};
  return position === "absolute" && left !== undefined ? { left, top } : getMarkOrigin(mark.parent);
}

function getPlacedProps(testId) {
  return getMarks(testId).map((mark) => ({ ...mark.props, ...getMarkOrigin(mark) }));
}

// These fail when an update of chart-kit changes its padding.
describe("chart-kit's marks", () => {
  const dates = [addDays(TODAY, -6), TODAY];
  const records = {
    entries: [buildEntry({ date: dates[0], fiberG: 50 }), buildEntry({ fiberG: 25 })],
    checkIns: [
      buildCheckIn({ date: dates[0], gas: 0, bloating: 0, energy: 4 }),
      buildCheckIn({ gas: 4, bloating: 4, energy: 0 }),
    ],
    stoolLogs: dates.map((date) => buildStoolLog({ date })),
  };

  beforeEach(() => renderInsights({ records }));

  it("span the height of the frame's plot", () => {
    const bars = getPlacedProps("fiber-bar").map(({ top, y, height }) => [top + y, height]);
    const dotPositions = getPlacedProps("comfort-dot").map(({ top, cy }) => top + cy);

    expect(bars).toEqual([
      [10, 120],
      [70, 60],
    ]);
    expect(dotPositions).toEqual([10, 98]);
  });

  it("are in the same columns as the scatter's, with gaps for days without data", () => {
    const expectedPositions = getMarks("stool-dot-type-4").map(({ props }) =>
      expect.closeTo(props.cx, -0.7),
    );

    expect(getPlacedProps("fiber-bar").map(({ left, x, width }) => left + x + width / 2)).toEqual(
      expectedPositions,
    );
    expect(getPlacedProps("comfort-dot").map(({ left, cx }) => left + cx)).toEqual(
      expectedPositions,
    );
  });
});

it("draws a bar for a day whose only entry has no fiber", async () => {
  await renderInsights({ records: { entries: [buildEntry({ fiberG: 0 })] } });

  expect(getMarks("fiber-bar")[0].props.height).toBeGreaterThan(0);
});

it("numbers the dot of stools that coincide", async () => {
  await renderInsights({ records: { stoolLogs: [buildStoolLog(), buildStoolLog()] } });

  const [dot] = getMarks("stool-dot-type-4");

  expect(dot.parent.queryAll(({ props }) => props.content === "2")).toHaveLength(1);
});
