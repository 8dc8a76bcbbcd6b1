package database

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// registerTypes makes connection transfer uuid.UUID values in binary, and return times in UTC.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	typeMap := connection.TypeMap()
	pgxuuid.Register(typeMap)
	typeMap.RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	typeMap.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	return nil
}

type uuidCodec struct{ pgxuuid.UUIDCodec }

// PlanScan selects pgxuuid's plan. pgx would prefer uuid.UUID's own sql.Scanner, which formats and parses each value as text.
func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	plan, wrappedTarget, isUUID := pgxuuid.TryWrapUUIDScanPlan(target)
	if !isUUID {
		return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
	}
	plan.SetNext(c.UUIDCodec.PlanScan(typeMap, oid, format, wrappedTarget))
	return plan
}
