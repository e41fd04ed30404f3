{%- import "public_page_macros.html" as macros -%}
<!doctype html>
<html lang="{{ lang.to_value() }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{ self.format_page_title() }} · Vigie</title>
<meta name="description" content="{{ labels.page_description }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Vigie">
<meta property="og:title" content="{{ self.format_page_title() }}">
<meta property="og:description" content="{{ labels.page_description }}">
<meta property="og:url" content="{{ page_url }}?lang={{ lang.to_value() }}">
<meta name="twitter:card" content="summary">
<link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "logo.svg" %}{% endfilter %}">
<link rel="alternate" type="application/atom+xml" href="../municipalities/{{ snapshot.municipality_id }}/feed.atom">
<style>{% include "public_page.css" %}</style>
</head>
<body>
{% include "icons.svg" %}
<header>
  {% include "logo.svg" %}
  <b class="grow">Vigie</b>
  {% if lang == Lang::Fr %}
    <a href="?lang=en" lang="en">English</a>
  {% else %}
    <a href="?lang=fr" lang="fr">Français</a>
  {% endif %}
</header>
<main>
  <h1>{{ municipality_name }}</h1>
  {% include "public_page_status.html" %}
  {% if !snapshot.is_exercise %}{% include "public_page_crisis.html" %}{% endif %}

  {% for event in self.limit_alerts(open_events) if !event.is_exercise %}
    {% include "public_page_event.html" %}
  {% endfor %}

  {% for warning in self.limit_alerts(warnings) %}
    <article class="row {% if self.is_upcoming(warning) %}card padded{% else %}banner {{ warning.level.to_value() }}{% endif %}">
      {{ macros::render_icon("warning") }}
      <div>
        <p class="overline">
          {% if self.is_upcoming(warning) %}<span class="badge {{ warning.level.to_value() }}">{{ labels.upcoming }}</span>{% endif %}
          {{ self.format_level(*warning.kind, warning.level) }}
        </p>
        <h2>{{ self.get_label(Section::Hazard, warning.hazard) }}</h2>
        <p>{{ self.format_time(warning.valid_from) }} – {{ self.format_time(warning.valid_to) }}</p>
        <p class="small">
          {{ self.get_label(Section::WarningSource, warning.source) }},
          {{ labels.issued_at }} {{ self.format_time(warning.issued_at) }}
        </p>
      </div>
    </article>
  {% endfor %}

  {% if self.count_omitted_alerts() > 0 %}
    <p class="banner blue">{{ labels.omitted_alerts }} {{ self.count_omitted_alerts() }}</p>
  {% endif %}
  {% if self.has_forest_fire_level() %}
    <p class="secondary">{{ labels.forest_access_notice }}</p>
  {% endif %}

  {% if let Some((article_lang, translation)) = article %}
    <section class="stack">
      <h2>
        {{ labels.reflex_sheet }} · {{ translation.title }}
        {% if *article_lang != lang %}{{ macros::render_french_badge() }}{% endif %}
      </h2>
      <p class="secondary">{{ labels.reflex_sheet_notice }}</p>
      <ol class="card actions" lang="{{ article_lang.to_value() }}">
        {% for action in self.select_actions(translation) %}
          <li>{{ self.truncate_text(action) }}</li>
        {% endfor %}
      </ol>
    </section>
  {% endif %}

  {# Above a real alert, "This is an exercise" would seem to apply to it. #}
  {% if snapshot.is_exercise %}{% include "public_page_crisis.html" %}{% endif %}
  {% for event in self.limit_alerts(open_events) if event.is_exercise %}
    {% include "public_page_event.html" %}
  {% endfor %}

  {% for event in self.limit_alerts(ended_events) %}
    <article class="card padded">
      <p class="secondary">
        {% if event.is_exercise %}{{ self.get_exercise_label() }} ·{% endif %}
        {{ labels.ended_at }} {{ self.format_time(event.updated_at) }}
      </p>
      <h2>{{ macros::render_text(event.title) }}</h2>
    </article>
  {% endfor %}

  <section class="stack">
    <h2>{{ labels.emergency_numbers }}</h2>
    <a class="banner row red" href="tel:112">
      <span class="number">112</span>
      <span class="grow"><b>{{ labels.all_emergencies }}</b><br><span class="small">{{ labels.free_call }}</span></span>
      {{ macros::render_icon("phone") }}
    </a>
    <div class="numbers">
      <a class="card secondary" href="tel:18"><span class="number">18</span> {{ labels.fire_service }}</a>
      <a class="card secondary" href="tel:15"><span class="number">15</span> {{ labels.ambulance }}</a>
      <a class="card secondary" href="tel:17"><span class="number">17</span> {{ labels.police }}</a>
      <a class="card secondary" href="sms:114"><span class="number">114</span> {{ labels.by_sms }}</a>
    </div>
  </section>
</main>
<footer class="secondary">
  <p>{{ labels.checked_at }} {{ self.format_time(snapshot.confirmed_at) }}. {{ labels.disclaimer }}</p>
  <a href="?lang={{ lang.to_value() }}">{{ labels.refresh }}</a>
  <a href="../municipalities/{{ snapshot.municipality_id }}/feed.atom">{{ labels.cap_feed }}</a>
</footer>
</body>
</html>
