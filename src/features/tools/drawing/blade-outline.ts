/** A drop-point blade with its full tang, pointing right, in a box of this size. */
export const BLADE_BOX = { width: 300, height: 56 };

export const BLADE_OUTLINE =
  'M12 8C50 2 90 3 120 3H205C245 3 275 11 298 23C278 46 245 54 205 54H126Q121 54 121 47C120 35 104 33 96 38C70 45 44 35 22 44C2 50 -4 12 12 8Z';
export const BLADE_BEVEL =
  'M134 54V30Q134 22 142 22H210C250 22 278 21 298 23C278 46 245 54 205 54Z';
