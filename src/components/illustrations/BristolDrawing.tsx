import Svg, { G, Path, type PathProps } from "react-native-svg";

import type { BristolType } from "@/domain/gutRecords";

import { INK } from "./characters/CharacterArtwork";

const PATHS: Record<BristolType, Pick<PathProps, "d" | "fill" | "stroke" | "strokeWidth">[]> = {
  1: [
    { d: "M12 27c-1-6 4-10 9-9s8 6 6 11-13 6-15-2Z", fill: "#8A6242" },
    { d: "M32 17c0-5 5-8 10-6s5 9 1 12-11 0-11-6Z", fill: "#8A6242" },
    { d: "M39 35c0-5 5-7 9-6s6 7 2 10-11 2-11-4Z", fill: "#8A6242" },
    { d: "M54 22c0-6 6-9 11-6s5 10 0 12-11 0-11-6Z", fill: "#8A6242" },
    { d: "M71 33c0-4 4-7 8-5s5 7 1 9-9 1-9-4Z", fill: "#8A6242" },
  ],
  2: [
    {
      d: "M10 27c-2-7 5-12 11-9 3-6 11-6 15-2 4-5 12-5 15 0 5-4 12-3 14 2 6-3 12 0 13 4 8 0 10 11 2 13-3 4-9 4-12 1-4 4-11 4-14 0-4 4-12 4-15 0-5 4-11 3-14-1-6 3-14-1-15-8Z",
      fill: "#8F6644",
    },
    {
      d: "M21 18q5 4 3 10M36 16q4 5 1 10q-4 3-8 2M51 16q3 6-1 10M65 18q2 6-2 9M39 36q0-5 5-7M54 36q0-5 5-6M68 36q0-5 5-7",
      fill: "none",
      strokeWidth: 1.1,
    },
  ],
  3: [
    {
      d: "M9 27c0-8 8-11 18-11 14-1 28-2 44-1 10 0 16 4 16 10s-6 10-16 10c-16 0-30 0-44 1-10 1-18-2-18-9Z",
      fill: "#A0744B",
    },
    {
      d: "M24 16l3 6-2 4M39 15l-2 5 3 4M56 15l3 6-3 3M72 15l-2 6M33 35l2-5M49 35l-2-6M66 35l2-6",
      fill: "none",
      strokeWidth: 1.1,
    },
  ],
  4: [
    {
      d: "M8 31c2-10 14-17 28-15 12 2 18 8 28 6 7-1 11-7 18-7 6 0 8 6 4 11-6 8-16 13-28 12-11-1-17-7-26-6-7 1-10 6-17 6-5 0-8-3-7-7Z",
      fill: "#AE8154",
    },
    { d: "M19 25c5-4 11-5 17-4", fill: "none", stroke: "#E3C49A", strokeWidth: 2 },
  ],
  5: [
    { d: "M9 28c0-8 8-12 16-10s11 9 6 14-22 6-22-4Z", fill: "#B78D5E" },
    { d: "M37 19c1-7 10-9 17-6s7 11 0 14-18 0-17-8Z", fill: "#B78D5E" },
    { d: "M60 33c0-7 9-11 17-9s12 9 6 13-23 5-23-4Z", fill: "#B78D5E" },
    {
      d: "M15 25q3-3 7-3M43 18q3-2 6-2M67 30q3-2 7-2",
      fill: "none",
      stroke: "#E8CDA6",
      strokeWidth: 1.8,
    },
  ],
  6: [
    {
      d: "M14 31c-5-4 0-10 5-8-1-6 6-8 10-5 1-6 9-7 12-2 4-5 11-4 12 1 5-4 11-1 11 3 6-2 10 1 9 6 7-1 9 7 3 9 0 4-7 5-10 2-3 4-9 4-12 1-4 4-10 3-12 0-4 3-10 3-12-1-6 3-15 0-16-6Z",
      fill: "#BE9868",
    },
    {
      d: "M28 27q2-3 5-1M42 23q3-2 5 1M54 29q3-3 6 0M38 32q2-2 5 0",
      fill: "none",
      strokeWidth: 1.1,
    },
    {
      d: "M81 20c1-3 6-2 5 1s-6 3-5-1ZM8 17c1-3 5-2 4 1s-5 2-4-1Z",
      fill: "#BE9868",
      strokeWidth: 1.2,
    },
  ],
  7: [
    {
      d: "M8 30c0-6 10-7 17-8s9-6 20-6 12 5 21 6 21 1 21 7-12 6-19 7-10 4-21 4-13-3-21-4-18 0-18-6Z",
      fill: "#CBAB7C",
    },
    { d: "M30 28q14-7 30 0M38 33q8 2 16 0", fill: "none", stroke: "#F0DDBC", strokeWidth: 1.8 },
    { d: "M70 7q5 7 0 8q-5-1 0-8Z", fill: "#CBAB7C", strokeWidth: 1.2 },
  ],
};

/** Decorative: the text beside it names the type. Its height is half of `width`. */
export function BristolDrawing({ type, width }: { type: BristolType; width: number }) {
  return (
    <Svg aria-hidden width={width} height={width / 2} viewBox="0 0 96 48">
      <G stroke={INK} strokeWidth={1.6} strokeLinecap="round" strokeLinejoin="round">
        {PATHS[type].map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </G>
    </Svg>
  );
}
