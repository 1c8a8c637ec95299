import type { CharacterArtwork } from "./CharacterArtwork";

export const TULIP: CharacterArtwork = {
  topY: 12,
  faceY: 80,
  body: [
    { d: "M96 110C94 136 97 162 96 185H105C105 162 102 136 104 110Z", fill: "#7C9A52" },
    { d: "M98 185C68 181 46 156 42 116C72 124 96 148 98 185Z", fill: "#6C8F4B" },
    {
      d: "M97 184C69 180 48 156 43 118C60 140 82 158 97 184Z",
      fill: "#52753A",
      opacity: 0.8,
      stroke: "none",
    },
    { d: "M95 180C84 158 66 142 52 127", fill: "none", strokeWidth: 1.2, opacity: 0.55 },
    { d: "M102 185C104 156 126 134 157 128C154 160 132 182 102 185Z", fill: "#86A65B" },
    {
      d: "M104 184C118 164 140 148 156 130C152 160 132 181 104 184Z",
      fill: "#668A46",
      opacity: 0.8,
      stroke: "none",
    },
    { d: "M106 180C118 163 134 150 147 138", fill: "none", strokeWidth: 1.2, opacity: 0.55 },
    { d: "M76 50C80 34 90 21 100 15C111 21 121 34 125 50L100 80Z", fill: "#B9475A" },
    { d: "M98 116C66 116 52 94 52 68C52 52 55 37 59 26C82 34 104 60 98 116Z", fill: "#D9636F" },
    {
      d: "M102 116C134 116 148 94 148 68C148 52 145 37 141 26C118 34 96 60 102 116Z",
      fill: "#CE5666",
    },
    { d: "M61 44q-3 14-2 28M139 44q3 14 2 28", fill: "none", strokeWidth: 1.1, opacity: 0.4 },
    {
      d: "M100 35C120 48 134 66 134 86C134 106 120 118 100 118C80 118 66 106 66 86C66 66 80 48 100 35Z",
      fill: "#F0939A",
    },
    {
      d: "M116 49C126 62 130 80 126 94C122 108 108 115 90 116C114 121 133 108 133 86C133 72 126 59 116 49Z",
      fill: "#DE7481",
      opacity: 0.85,
      stroke: "none",
    },
    {
      d: "M77 70C81 60 87 53 94 47C97 45 99 48 97 50C91 56 86 63 82 72C80 75 76 73 77 70Z",
      fill: "#FBC6C2",
      stroke: "none",
    },
  ],
};
