generator client {
  provider   = "prisma-client-js"
  engineType = "client"
  // Outside node_modules, so that a packed copy carries it and needs no Prisma install.
  output     = "../generated/prisma"
}

datasource db {
  provider = "postgresql"
  // The driver adapter connects; Prisma only needs a literal here.
  url      = "postgresql://placeholder"
}
