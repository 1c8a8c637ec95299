import type { CharacterArtwork } from "./CharacterArtwork";

export const MUSHROOM: CharacterArtwork = {
  topY: 17,
  faceY: 145,
  body: [
    {
      d: "M152 166C152 173 150 179 151 183C153 186 160 186 162 183C162 178 160 172 160 165Z",
      fill: "#F6E3BC",
      strokeWidth: 1.6,
    },
    {
      d: "M141 165C140 155 148 149 156 149C165 149 172 156 170 164C166 169 146 170 141 165Z",
      fill: "#DD9A4B",
      strokeWidth: 1.6,
    },
    { d: "M27 95C40 116 78 120 100 120C124 120 161 116 174 95Z", fill: "#E2BC88" },
    {
      d: "M42 105l10-3M53 111l12-7M67 115l9-9M158 105l-10-3M147 111l-12-7M133 115l-9-9",
      fill: "none",
      strokeWidth: 1.2,
      opacity: 0.55,
    },
    {
      d: "M79 104C78 126 68 147 67 165C66 180 82 185 100 185C119 185 134 180 133 165C132 147 123 126 122 104Z",
      fill: "#F6E3BC",
    },
    {
      d: "M113 106C115 132 127 152 124 170C122 178 114 182 105 184C121 184 133 178 132 165C131 147 122 126 121 106Z",
      fill: "#E3C48F",
      stroke: "none",
    },
    {
      d: "M80 106H121L122 118C108 123 92 122 79 118Z",
      fill: "#D5B07A",
      opacity: 0.8,
      stroke: "none",
    },
    {
      d: "M76 168q0 5 3 8M82 174q1 3 3 4M124 160q1 5 0 9",
      fill: "none",
      strokeWidth: 1.1,
      opacity: 0.4,
    },
    {
      d: "M21 88C21 52 57 19 101 19C145 19 180 52 180 88C180 102 150 108 100 108C51 108 21 102 21 88Z",
      fill: "#C9553A",
    },
    {
      d: "M146 34C160 52 166 74 156 88C144 100 70 104 24 94C32 103 60 107 100 107C150 107 179 101 179 88C179 67 166 47 146 34Z",
      fill: "#A63F2B",
      opacity: 0.75,
      stroke: "none",
    },
    {
      d: "M42 60C50 43 66 31 84 27C87 27 88 31 85 32C69 37 56 47 48 62C46 66 40 64 42 60Z",
      fill: "#EE9273",
      opacity: 0.9,
      stroke: "none",
    },
    {
      d: "M90 45a14 9.5 0 1 0 28 0a14 9.5 0 1 0 -28 0Z",
      fill: "#FFF4DC",
      strokeWidth: 1.3,
      transform: "rotate(4 104 45)",
    },
    {
      d: "M55 70a12 9 0 1 0 24 0a12 9 0 1 0 -24 0Z",
      fill: "#FFF4DC",
      strokeWidth: 1.3,
      transform: "rotate(-24 67 70)",
    },
    {
      d: "M128.5 67a12.5 9 0 1 0 25 0a12.5 9 0 1 0 -25 0Z",
      fill: "#FFF4DC",
      strokeWidth: 1.3,
      transform: "rotate(32 141 67)",
    },
    { d: "M96.5 85a8.5 6 0 1 0 17 0a8.5 6 0 1 0 -17 0Z", fill: "#FFF4DC", strokeWidth: 1.3 },
    {
      d: "M33.5 85a5.5 4.2 0 1 0 11 0a5.5 4.2 0 1 0 -11 0Z",
      fill: "#FFF4DC",
      strokeWidth: 1.3,
      transform: "rotate(-40 39 85)",
    },
    {
      d: "M158.4 89a4.6 3.6 0 1 0 9.2 0a4.6 3.6 0 1 0 -9.2 0Z",
      fill: "#FFF4DC",
      strokeWidth: 1.3,
      transform: "rotate(30 163 89)",
    },
    {
      d: "M129.4 39a4.6 3.2 0 1 0 9.2 0a4.6 3.2 0 1 0 -9.2 0Z",
      fill: "#FFF4DC",
      strokeWidth: 1.3,
      transform: "rotate(34 134 39)",
    },
    { d: "M70.4 95a3.6 2.6 0 1 0 7.2 0a3.6 2.6 0 1 0 -7.2 0Z", fill: "#FFF4DC", strokeWidth: 1.3 },
  ],
};
