{%- import "public_page_macros.html" as macros -%}
{% if !is_confirmed %}
  <div class="card padded row status">
    {{ macros::render_icon("unknown") }}
    <div>
      <h2>{{ labels.unknown_situation }}</h2>
      <p class="secondary">{{ labels.unconfirmed_since }} {{ self.format_time(snapshot.confirmed_at) }}.</p>
    </div>
  </div>
{% else if self.describe_main_alert().is_none() %}
  <div class="card">
    <div class="padded row status green">
      {{ macros::render_icon("shield") }}
      <div>
        <h2>{{ labels.no_active_alert }}</h2>
        <p class="small">{{ labels.checked_at }} {{ self.format_time(snapshot.confirmed_at) }}</p>
      </div>
    </div>
    <div class="padded levels">
      {{ macros::render_level(self.get_label(Section::Category, "weather"), WarningKind::Weather) }}
      {{ macros::render_level(self.get_label(Section::Hazard, "forestFire"), WarningKind::ForestFire) }}
    </div>
  </div>
{% endif %}
