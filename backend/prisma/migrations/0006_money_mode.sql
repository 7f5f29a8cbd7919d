-- CreateTable
CREATE TABLE "MoneyMode" (
    "id" INTEGER NOT NULL,
    "isLive" BOOLEAN NOT NULL,

    CONSTRAINT "MoneyMode_pkey" PRIMARY KEY ("id")
);
