package httpapi

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

func init() {
	runtime.SetJSONCodec(bodyCodec{})
}

// bodyCodec encodes responses with go-json, which is three times as fast as encoding/json.
// Requests stay with encoding/json, whose errors ConvertDecodingError reads.
type bodyCodec struct{ runtime.StdJSONCodec }

func (bodyCodec) MarshalWrite(writer io.Writer, value any) error {
	return gojson.NewEncoder(writer).Encode(value)
}

func (bodyCodec) UnmarshalRead(reader io.Reader, target any) error {
	return json.NewDecoder(reader).Decode(target)
}
