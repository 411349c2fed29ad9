match /rates/board {
  allow get: if true;
}
