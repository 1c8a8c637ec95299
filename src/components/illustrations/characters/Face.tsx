import { Circle, Ellipse, G, Path } from "react-native-svg";

import { ARTWORK_SIZE, INK } from "./CharacterArtwork";

const LINE = { fill: "none", stroke: INK, strokeWidth: 2, strokeLinecap: "round" } as const;

function Cheeks() {
  return [-20, 20].map((x) => (
    <Ellipse key={x} cx={x} cy={7} rx={5} ry={3.2} fill="#E2705C" opacity={0.45} />
  ));
}

function AsleepFace() {
  return <Path d="M-17 0q4.5 4 9 0M8 0q4.5 4 9 0M-2.5 9q2.5 1.5 5 0" {...LINE} />;
}

function AwakeFace() {
  return (
    <>
      <Cheeks />
      {[-12, 12].map((x) => (
        <G key={x}>
          <Ellipse cx={x} cy={0} rx={3} ry={3.7} fill={INK} />
          <Circle cx={x + 1} cy={-1.3} r={1} fill="#FFF" />
        </G>
      ))}
      <Path d="M-5 7q5 5 10 0" {...LINE} />
    </>
  );
}

function HappyFace() {
  return (
    <>
      <Cheeks />
      <Path d="M-17 1q4.5-6 9 0M8 1q4.5-6 9 0" {...LINE} />
      <Path
        d="M-6 6h12q-1 8-6 8t-6-8Z"
        fill="#8E3626"
        stroke={INK}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </>
  );
}

export function Face({ fill, y }: { fill: number; y: number }) {
  return (
    <G transform={`translate(${ARTWORK_SIZE / 2} ${y})`}>
      {fill === 0 && <AsleepFace />}
      {fill > 0 && fill < 1 && <AwakeFace />}
      {fill === 1 && <HappyFace />}
    </G>
  );
}
